import { buildGapReport, countOf } from '@bagwright/discs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import BandChart from '../../components/gaps/BandChart';
import CellSheet from '../../components/gaps/CellSheet';
import GapGrid from '../../components/gaps/GapGrid';
import { Button, ChipChoice, EmptyState, ScreenScroll, Text } from '../../design-system';
import { selectBagDiscs, selectBags, selectDiscs } from '../../store/bags/bagSelectors';
import { bagChosen } from '../../store/bags/inventorySlice';
import { gapChosen } from '../../store/search/searchSlice';
import { reportUsage } from '../../store/settingsSlice';

const ALL_BAGS = { id: 'all', name: 'All bags' };

export default function GapReportScreen({ navigation }) {
  const dispatch = useDispatch();
  const bags = useSelector(selectBags);
  const [chosenId, setChosenId] = useState(ALL_BAGS.id);
  const bag = bags.find(({ id }) => id === chosenId);
  const discs = useSelector((state) => (bag ? selectBagDiscs(state, bag.id) : selectDiscs(state)));
  const report = buildGapReport(discs);
  const [openCell, setOpenCell] = useState(null);

  useFocusEffect(useCallback(() => {
    dispatch(reportUsage('gap_view'));
  }, [dispatch]));

  const findDiscs = () => {
    if (bag) dispatch(bagChosen(bag.id));
    navigation.navigate('Search');
  };
  const fillGap = ({ band, stability }) => {
    dispatch(gapChosen({ band, stability }));
    findDiscs();
  };
  const editDisc = (disc) => {
    setOpenCell(null);
    navigation.navigate('EntryEdit', { entryId: disc.id });
  };

  const hasGaps = report.gapCount > 0;
  return (
    <>
      <ScreenScroll>
        {bags.length > 0 && (
          <ChipChoice
            label="Bag"
            options={[ALL_BAGS, ...bags]}
            value={(bag ?? ALL_BAGS).id}
            onChange={setChosenId}
          />
        )}
        {report.total === 0 ? (
          <EmptyState
            icon="grid-outline"
            title="Add discs to see gaps."
            message="The report shows which speeds and stabilities a bag lacks."
          >
            <Button label="Find discs" onPress={findDiscs} />
          </EmptyState>
        ) : (
          <>
            <View>
              <Text variant="title" role="heading">
                {`${hasGaps ? countOf(report.gapCount, 'gap') : 'No gaps'} in ${bag?.name ?? 'all bags'}`}
              </Text>
              <Text variant="caption" tone="muted">
                {hasGaps ? 'Tap a gap to find discs that fill it.' : 'Tap a cell to see its discs.'}
              </Text>
            </View>
            <GapGrid
              report={report}
              onCellPress={(cell) => (cell.status === 'gap' ? fillGap(cell) : setOpenCell(cell))}
            />
            <BandChart report={report} />
            <Text variant="caption" tone="muted">
              Stability is turn + fade (0 to 1.5 is neutral), and a half speed between two bands
              counts in the faster one.
            </Text>
          </>
        )}
      </ScreenScroll>
      {openCell && (
        <CellSheet
          cell={openCell}
          namesBags={!bag && bags.length > 1}
          onOpen={editDisc}
          onClose={() => setOpenCell(null)}
        />
      )}
    </>
  );
}
