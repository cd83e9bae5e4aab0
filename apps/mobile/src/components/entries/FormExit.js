import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Sheet } from '../../design-system';
import DiscardPage from './DiscardPage';

/** Leaves a form's screen once it is done, and asks first if the player leaves with changes. */
export default function FormExit({ isChanged, isDone }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const close = () => setHeldAction(null);
  const leave = () => {
    close();
    navigation.dispatch(heldAction);
  };

  usePreventRemove(isChanged && !isDone, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return heldAction && (
    <Sheet onClose={close}>
      <DiscardPage onKeep={close} onDiscard={leave} />
    </Sheet>
  );
}
