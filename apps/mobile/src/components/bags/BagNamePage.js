import { checkBagName } from '@bagwright/discs';
import { useDispatch, useSelector } from 'react-redux';

import { Button, SheetPage } from '../../design-system';
import useForm from '../../hooks/useForm';
import { selectBags } from '../../store/bags/bagSelectors';
import { createBag } from '../../store/bags/bagThunks';
import { bagRenamed } from '../../store/bags/inventorySlice';
import BagNameField from './BagNameField';

/** Renames `bag`, or names a new one. */
export default function BagNamePage({ bag, onClose }) {
  const dispatch = useDispatch();
  const otherBags = useSelector(selectBags).filter(({ id }) => id !== bag?.id);
  const form = useForm({ name: bag?.name ?? '' }, ({ name }) => {
    const { error } = checkBagName(name, otherBags);
    return error ? { name: error } : {};
  });

  const save = () => form.submit(({ name }) => {
    dispatch(bag ? bagRenamed({ id: bag.id, name }) : createBag(name));
    onClose();
  });

  return (
    <SheetPage
      title={bag ? 'Rename bag' : 'New bag'}
      footer={<Button label={bag ? 'Save name' : 'Create bag'} onPress={save} />}
    >
      <BagNameField autoFocus selectTextOnFocus={Boolean(bag)} onSubmitEditing={save} {...form.field('name')} />
    </SheetPage>
  );
}
