import { checkBagName } from '@bagwright/discs';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectPreferredBag } from '../store/bags/bagSelectors';
import { addEntry, createBag } from '../store/bags/bagThunks';
import { customDiscOf, entryErrorsOf, spreadFlight } from './entryFormValues';
import useForm from './useForm';

/** The form for a new entry: of `mold` if one is given, and of a custom disc otherwise. */
export default function useNewEntry({ mold, bagId, initialValues, onSaved }) {
  const dispatch = useDispatch();
  const [id] = useState(() => nanoid());
  const [chosenId, chooseBag] = useState(bagId);
  const bag = useSelector((state) => selectPreferredBag(state, chosenId));

  const form = useForm({ bagName: '', ...initialValues }, (values) => {
    const bagName = !bag && checkBagName(values.bagName, []).error;
    return { ...(bagName && { bagName }), ...entryErrorsOf(values, !mold) };
  }, spreadFlight);

  const ensureBag = (values) => bag?.id ?? dispatch(createBag(values.bagName));

  return {
    form,
    bag,
    chooseBag,
    createFirstBag: () => form.submit(ensureBag, ['bagName']),
    saveLabel: bag ? `Save to ${bag.name}` : 'Save',
    save: () => form.submit((values) => {
      const disc = mold ? { mold } : { customDisc: customDiscOf(values) };
      if (dispatch(addEntry({ id, bagId: ensureBag(values), details: values, ...disc }))) onSaved();
    }),
  };
}
