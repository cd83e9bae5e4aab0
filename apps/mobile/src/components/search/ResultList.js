import { countOf } from '@bagwright/discs';
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Spinner, Text, layout } from '../../design-system';
import { loadNextPage } from '../../store/search/runSearch';
import { selectResults, selectSearchStatus } from '../../store/search/searchSelectors';
import MoldRow from '../discs/MoldRow';
import FilterChips from './FilterChips';
import PinnedFilters from './PinnedFilters';
import ResultsEnd from './ResultsEnd';

// Where the first row of chips that can be active starts to leave the screen.
const PIN_AFTER = 60;

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: 6 },
  total: { minHeight: 24 },
});

function Total() {
  const total = useSelector((state) => selectResults(state)?.total);
  const isLoading = useSelector(selectSearchStatus) === 'loading';
  if (total === undefined) return null;
  return (
    <View style={[layout.row, styles.total]}>
      <Text variant="caption" tone="muted" aria-live="polite">{countOf(total, 'disc')}</Text>
      {isLoading && <Spinner size="small" label="Searching" />}
    </View>
  );
}

const Results = memo(({ results, onOpen, onOpenSheet }) => {
  const dispatch = useDispatch();
  const list = useRef(null);
  const [isScrolled, setScrolled] = useState(false);

  const scrollToTop = useCallback(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, []);
  useEffect(scrollToTop, [scrollToTop, results?.criteria]);

  const onAdd = useCallback((mold) => onOpenSheet({ mold }), [onOpenSheet]);
  const renderItem = useCallback(
    ({ item }) => <MoldRow moldId={item} onOpen={onOpen} onAdd={onAdd} />,
    [onOpen, onAdd],
  );

  return (
    <View style={layout.fill}>
      <FlatList
        ref={list}
        data={results?.moldIds}
        // Keyed by position, so that a new search refills the rows on screen, which is quicker.
        keyExtractor={(id, index) => String(index)}
        renderItem={renderItem}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={3}
        onEndReached={() => dispatch(loadNextPage())}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > PIN_AFTER)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.list}
        ListHeaderComponent={(
          <View style={styles.header}>
            <FilterChips onOpenSheet={onOpenSheet} />
            <Total />
          </View>
        )}
        ListFooterComponent={<ResultsEnd results={results} />}
      />
      {isScrolled && <PinnedFilters onPress={scrollToTop} />}
    </View>
  );
});

export default function ResultList(props) {
  // Deferred, so that drawing a reply never holds up the next key or slider move.
  return <Results results={useDeferredValue(useSelector(selectResults))} {...props} />;
}
