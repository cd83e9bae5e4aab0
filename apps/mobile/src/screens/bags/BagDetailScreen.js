import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import BagMenu from '../../components/bags/BagMenu';
import BagToolbar from '../../components/bags/BagToolbar';
import EntryList from '../../components/bags/EntryList';
import ReorderList from '../../components/bags/ReorderList';
import SortPage from '../../components/bags/SortPage';
import EntryActionSheet from '../../components/entries/EntryActionSheet';
import {
  Button, EmptyState, IconButton, Screen, ScreenScroll, Sheet,
} from '../../design-system';
import { selectBag, selectBagDiscs } from '../../store/bags/bagSelectors';
import { bagChosen, bagDeleted } from '../../store/bags/inventorySlice';
import { noticeShown } from '../../store/noticeSlice';

export default function BagDetailScreen({ navigation, route }) {
  const { bagId } = route.params;
  const dispatch = useDispatch();
  const bag = useSelector((state) => selectBag(state, bagId));
  const discs = useSelector((state) => selectBagDiscs(state, bagId));
  const [sheet, setSheet] = useState({});
  const [isReordering, setReordering] = useState(false);

  const onEntryAction = useCallback((action, disc) => {
    if (action === 'edit') navigation.navigate('EntryEdit', { entryId: disc.id });
    else setSheet({ action, disc });
  }, [navigation]);

  if (!bag) return <Screen />;

  const closeSheet = () => setSheet({});
  const findDiscs = () => {
    closeSheet();
    dispatch(bagChosen(bagId));
    navigation.popTo('Home', { screen: 'Search' });
  };
  const addCustomDisc = () => {
    closeSheet();
    navigation.navigate('CustomDisc', { bagId });
  };
  const deleteBag = () => {
    navigation.goBack();
    dispatch(bagDeleted(bagId));
    dispatch(noticeShown(`Deleted ${bag.name}`));
  };

  return (
    <Screen>
      <BackHeader title={bag.name}>
        <IconButton icon="add" label="Add discs" size={28} onPress={findDiscs} />
        <IconButton icon="ellipsis-horizontal" label="Bag menu" onPress={() => setSheet({ menu: true })} />
      </BackHeader>
      {discs.length === 0 ? (
        <ScreenScroll>
          <EmptyState
            icon="disc-outline"
            title="This bag is empty"
            message="Find your discs in the catalog, or enter one of your own."
          >
            <Button label="Find discs" onPress={findDiscs} />
            <Button kind="soft" label="Add custom disc" onPress={addCustomDisc} />
          </EmptyState>
        </ScreenScroll>
      ) : (
        <>
          <BagToolbar
            sort={bag.sort}
            discCount={discs.length}
            isReordering={isReordering}
            onSort={() => setSheet({ sort: true })}
            onReorder={() => setReordering(!isReordering)}
          />
          {isReordering
            ? <ReorderList discs={discs} />
            : <EntryList bagId={bagId} onAction={onEntryAction} />}
        </>
      )}
      {sheet.menu && (
        <Sheet onClose={closeSheet}>
          <BagMenu
            bag={bag}
            discCount={discs.length}
            onFind={findDiscs}
            onAddCustom={addCustomDisc}
            onDelete={deleteBag}
            onClose={closeSheet}
          />
        </Sheet>
      )}
      {sheet.sort && (
        <Sheet onClose={closeSheet}><SortPage bag={bag} onClose={closeSheet} /></Sheet>
      )}
      {sheet.disc && <EntryActionSheet {...sheet} onClose={closeSheet} />}
    </Screen>
  );
}
