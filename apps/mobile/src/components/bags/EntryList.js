import { memo, useCallback, useRef } from 'react';
import { FlatList } from 'react-native';

import { layout } from '../../design-system';
import SwipeEntryRow from './SwipeEntryRow';

function EntryList({ discs, onAction }) {
  const openRow = useRef(null);
  const closeOtherRow = useCallback((row) => {
    if (openRow.current !== row) openRow.current?.current?.close();
    openRow.current = row;
  }, []);

  return (
    <FlatList
      data={discs}
      renderItem={({ item }) => (
        <SwipeEntryRow disc={item} onAction={onAction} onSwipeOpen={closeOtherRow} />
      )}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={layout.list}
    />
  );
}

export default memo(EntryList);
