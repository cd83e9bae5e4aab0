import { countOf } from '@bagwright/discs';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionRow, ConfirmPage, SheetPage } from '../../design-system';
import BagNamePage from './BagNamePage';

export default function BagMenu({ bag, discCount, onFind, onAddCustom, onDelete, onClose }) {
  const [step, setStep] = useState('menu');

  if (step === 'rename') return <BagNamePage bag={bag} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmPage
        title={`Delete ${bag.name}?`}
        message={`This also deletes the ${countOf(discCount, 'disc')} in it, and can’t be undone.`}
        confirmLabel="Delete bag and discs"
        onConfirm={onDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <SheetPage title={bag.name}>
      <View>
        <ActionRow icon="search-outline" label="Find discs" onPress={onFind} />
        <ActionRow icon="create-outline" label="Add custom disc" onPress={onAddCustom} />
        <ActionRow icon="pencil-outline" label="Rename bag" onPress={() => setStep('rename')} />
        <ActionRow
          icon="trash-outline"
          tone="error"
          label="Delete bag"
          onPress={discCount > 0 ? () => setStep('delete') : onDelete}
        />
      </View>
    </SheetPage>
  );
}
