import { STARTING_FLIGHT } from '@bagwright/discs';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import BagPicker from '../../components/entries/BagPicker';
import CustomDiscFields from '../../components/entries/CustomDiscFields';
import FormExit from '../../components/entries/FormExit';
import { Banner, Button, Screen, ScreenFooter, ScreenScroll } from '../../design-system';
import { detailTextsOf, discTextsOf } from '../../hooks/entryFormValues';
import useNewEntry from '../../hooks/useNewEntry';
import { selectEntryRefusal } from '../../store/bags/bagSelectors';

export default function CustomDiscScreen({ route }) {
  const { bagId, name = '' } = route.params;
  const refusal = useSelector(selectEntryRefusal);
  const [isDone, setDone] = useState(false);
  const entry = useNewEntry({
    bagId,
    initialValues: { ...discTextsOf({ name, ...STARTING_FLIGHT }), ...detailTextsOf({}) },
    onSaved: () => setDone(true),
  });

  return (
    <Screen>
      <BackHeader title="Custom disc" />
      <ScreenScroll>
        {!bagId && <BagPicker entry={entry} />}
        <CustomDiscFields form={entry.form} bag={entry.bag} />
      </ScreenScroll>
      <ScreenFooter>
        {refusal && !isDone
          ? <Banner message={refusal} />
          : <Button label={entry.saveLabel} onPress={entry.save} />}
      </ScreenFooter>
      <FormExit isChanged={entry.form.isChanged} isDone={isDone} />
    </Screen>
  );
}
