import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';

import { Card, Icon, IconButton, TOUCH_TARGET, Text, layout, spacing } from '../../design-system';
import { nudgeEntry } from '../../store/bags/bagThunks';
import { bagReordered } from '../../store/bags/inventorySlice';
import { brandAndTypeOf, entryDetailsOf } from '../discs/discWords';
import Swatch from './Swatch';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: TOUCH_TARGET, height: 56 },
  names: { flex: 1, paddingLeft: spacing.sm },
});

const ReorderRow = memo(({ disc }) => {
  const dispatch = useDispatch();
  const nudge = (way, places) => (
    <IconButton
      icon={`chevron-${way}`}
      size={20}
      tone="muted"
      label={`Move ${disc.name} ${way}`}
      onPress={() => dispatch(nudgeEntry(disc, places))}
    />
  );

  return (
    <Card padded={false} style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={[layout.center, styles.handle]}>
          <Icon name="reorder-three" size={24} tone="muted" />
        </View>
      </Sortable.Handle>
      <Swatch color={disc.color} size={22} />
      <View style={styles.names}>
        <Text variant="action" numberOfLines={1}>{disc.name}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {entryDetailsOf(disc) || brandAndTypeOf(disc)}
        </Text>
      </View>
      {nudge('up', -1)}
      {nudge('down', 1)}
    </Card>
  );
});

const renderRow = ({ item }) => <ReorderRow disc={item} />;

// The grid mounts every row, which is why it is used only while reordering.
export default function ReorderList({ bagId, discs }) {
  const dispatch = useDispatch();
  const scrollView = useAnimatedRef();
  const onDragEnd = useCallback(({ data, fromIndex, toIndex }) => {
    if (fromIndex === toIndex) return;
    dispatch(bagReordered({ id: bagId, entryIds: data.map((disc) => disc.id) }));
  }, [dispatch, bagId]);

  return (
    <Animated.ScrollView ref={scrollView} contentContainerStyle={layout.list}>
      <Sortable.Grid
        columns={1}
        customHandle
        data={discs}
        renderItem={renderRow}
        rowGap={6}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={0}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollView}
        onDragEnd={onDragEnd}
      />
    </Animated.ScrollView>
  );
}
