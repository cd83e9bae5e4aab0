import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import DiscSummary from '../../components/discs/DiscSummary';
import CustomDiscFields from '../../components/entries/CustomDiscFields';
import DetailFields from '../../components/entries/DetailFields';
import EntryActionSheet from '../../components/entries/EntryActionSheet';
import FormExit from '../../components/entries/FormExit';
import {
  ActionRow, Button, Card, Screen, ScreenFooter, ScreenScroll, Text,
} from '../../design-system';
import {
  customDiscOf, detailTextsOf, discTextsOf, entryErrorsOf, spreadFlight,
} from '../../hooks/entryFormValues';
import useForm from '../../hooks/useForm';
import { selectBag, selectDisc } from '../../store/bags/bagSelectors';
import { editEntry } from '../../store/bags/bagThunks';
import { noticeShown } from '../../store/noticeSlice';

export default function EntryEditScreen({ navigation, route }) {
  const { entryId } = route.params;
  const dispatch = useDispatch();
  const stored = useSelector((state) => selectDisc(state, entryId));
  // A deleted entry stays on screen while the screen slides away.
  const [opened] = useState(stored);
  const disc = stored ?? opened;
  const bag = useSelector((state) => selectBag(state, disc.bagId));

  const [isAdjusting, setAdjusting] = useState(false);
  const [action, setAction] = useState(null);
  const [isSaved, setSaved] = useState(false);
  const isCustom = disc.isCustom || isAdjusting;
  const form = useForm(
    { ...discTextsOf(disc), ...detailTextsOf(disc) },
    (values) => entryErrorsOf(values, isCustom),
    spreadFlight,
  );

  const save = () => form.submit((values) => {
    const customDisc = isCustom ? customDiscOf(values) : null;
    dispatch(editEntry({ id: entryId, details: values, customDisc }));
    dispatch(noticeShown(`Updated ${values.name.trim()}`));
    setSaved(true);
  });

  return (
    <Screen>
      <BackHeader title="Edit disc" />
      <ScreenScroll>
        {isAdjusting && (
          <Text tone="muted">Enter how it flies now. Saving makes it a custom disc.</Text>
        )}
        {isCustom ? <CustomDiscFields form={form} bag={bag} entryId={entryId} /> : (
          <>
            <DiscSummary disc={disc} />
            <Button
              kind="soft"
              icon="options-outline"
              label="Adjust flight numbers"
              onPress={() => setAdjusting(true)}
            />
            <DetailFields form={form} moldId={disc.moldId} brand={disc.brand} />
          </>
        )}
        <Card>
          <ActionRow
            icon="search-outline"
            label="Find similar discs"
            onPress={() => navigation.navigate('SimilarDiscs', { entryId })}
          />
          <ActionRow
            icon="swap-horizontal"
            label="Move"
            aria-label="Move"
            description={`Now in ${bag.name}`}
            onPress={() => setAction('move')}
          />
          <ActionRow icon="trash-outline" tone="error" label="Delete" onPress={() => setAction('delete')} />
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Save changes" onPress={save} />
      </ScreenFooter>
      {action && <EntryActionSheet action={action} disc={disc} onClose={() => setAction(null)} />}
      <FormExit isChanged={form.isChanged} isDone={isSaved || !stored} />
    </Screen>
  );
}
