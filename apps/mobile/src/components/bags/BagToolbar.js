import { MAX_ENTRIES, countOf } from '@bagwright/discs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip, Text, layout, spacing } from '../../design-system';
import { selectEntryCount } from '../../store/bags/bagSelectors';
import { SORT_NAMES } from './SortPage';

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  summary: { flexGrow: 1, flexBasis: 100 },
});

export default function BagToolbar({ sort, discCount, isReordering, onSort, onReorder }) {
  const total = useSelector(selectEntryCount);
  const [icon, direction] = sort.descending ? ['arrow-down', 'descending'] : ['arrow-up', 'ascending'];
  const isManual = sort.key === 'manual';

  return (
    <View style={[layout.wrap, styles.bar]}>
      <Text variant="caption" tone="muted" style={styles.summary}>
        {isReordering
          ? 'Drag the handles, or use the arrows.'
          : `${countOf(discCount, 'disc')} · ${total} of ${MAX_ENTRIES} saved`}
      </Text>
      {!isReordering && (
        <Chip
          label={isManual ? 'Sort' : SORT_NAMES[sort.key]}
          aria-label={`Sort: ${SORT_NAMES[sort.key]}${isManual ? '' : `, ${direction}`}`}
          endIcon={isManual ? 'swap-vertical' : icon}
          onPress={onSort}
        />
      )}
      {discCount > 1 && (
        <Chip label={isReordering ? 'Done' : 'Reorder'} selected={isReordering} onPress={onReorder} />
      )}
    </View>
  );
}
