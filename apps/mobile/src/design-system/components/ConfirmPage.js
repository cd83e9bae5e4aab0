import Button from './Button';
import { SheetPage } from './Sheet';
import Text from './Text';

export default function ConfirmPage({
  title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel,
}) {
  return (
    <SheetPage
      title={title}
      footer={(
        <>
          <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
          <Button kind="soft" label={cancelLabel} onPress={onCancel} />
        </>
      )}
    >
      <Text tone="muted">{message}</Text>
    </SheetPage>
  );
}
