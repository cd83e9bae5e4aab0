import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { layout } from '../../design-system';
import { selectBagDiscs } from '../../store/bags/bagSelectors';
import SwipeEntryRow from './SwipeEntryRow';

function EntryList({ bagId, onAction }) {
  const store = useStore();
  const discs = useSelector((state) => selectBagDiscs(state, bagId));
  const positions = useMemo(() => [...Array(discs.length).keys()], [discs.length]);

  const openRow = useRef(null);
  const closeOtherRow = useCallback((row) => {
    if (openRow.current !== row) openRow.current?.current?.close();
    openRow.current = row;
  }, []);
  // Another disc may now be under an open row's buttons.
  useEffect(() => closeOtherRow(null), [closeOtherRow, discs]);

  const actAt = useCallback(
    (action, position) => onAction(action, selectBagDiscs(store.getState(), bagId)[position]),
    [onAction, store, bagId],
  );
  const renderItem = useCallback(({ item }) => (
    <SwipeEntryRow bagId={bagId} position={item} onAction={actAt} onSwipeOpen={closeOtherRow} />
  ), [bagId, actAt, closeOtherRow]);

  return (
    <FlatList
      data={positions}
      keyExtractor={String}
      renderItem={renderItem}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={layout.list}
    />
  );
}

export default memo(EntryList);
