import { ConfirmPage } from '../../design-system';

export default function DiscardPage({ onDiscard, onKeep }) {
  return (
    <ConfirmPage
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
