import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Sheet, SheetPage } from '../../design-system';
import { detailTextsOf } from '../../hooks/entryFormValues';
import useNewEntry from '../../hooks/useNewEntry';
import { selectEntryRefusal } from '../../store/bags/bagSelectors';
import { brandAndTypeOf } from '../discs/discWords';
import FlightTiles from '../discs/FlightTiles';
import BagPicker from './BagPicker';
import DetailFields from './DetailFields';
import DiscardPage from './DiscardPage';

export default function AddToBagSheet({ mold, bagId, details = {}, onClose }) {
  const refusal = useSelector(selectEntryRefusal);
  const initialValues = detailTextsOf(details);
  const entry = useNewEntry({ mold, bagId, initialValues, onSaved: onClose });
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Sheet onClose={entry.form.isChanged ? () => setLeaving(!isLeaving) : onClose}>
      {isLeaving ? <DiscardPage onDiscard={onClose} onKeep={() => setLeaving(false)} /> : (
        <SheetPage
          title={mold.name}
          subtitle={brandAndTypeOf(mold)}
          aside={<FlightTiles flight={mold} />}
          footer={refusal
            ? <Button kind="soft" label="OK" onPress={onClose} />
            : <Button label={entry.saveLabel} onPress={entry.save} />}
        >
          {refusal ? <Banner message={refusal} /> : (
            <>
              <BagPicker entry={entry} />
              <DetailFields form={entry.form} moldId={mold.id} brand={mold.brand} />
            </>
          )}
        </SheetPage>
      )}
    </Sheet>
  );
}
