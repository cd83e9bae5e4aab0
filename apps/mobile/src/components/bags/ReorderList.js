import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';

import { Card, Icon, IconButton, TOUCH_TARGET, Text, layout, spacing } from '../../design-system';
import { shiftEntry } from '../../store/bags/bagThunks';
import { brandAndTypeOf, entryDetailsOf } from '../discs/discWords';
import Swatch from './Swatch';

const SCREENFUL = 12;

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
      onPress={() => dispatch(shiftEntry(disc, places))}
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

// The grid mounts every row, so it is used only while reordering and starts with one screenful.
export default function ReorderList({ discs }) {
  const dispatch = useDispatch();
  const scrollView = useAnimatedRef();
  const isWhole = useDeferredValue(true, false);
  const onDragEnd = ({ data, fromIndex, toIndex }) => {
    dispatch(shiftEntry(data[toIndex], toIndex - fromIndex));
  };

  return (
    <Animated.ScrollView ref={scrollView} contentContainerStyle={layout.list}>
      <Sortable.Grid
        columns={1}
        customHandle
        data={isWhole ? discs : discs.slice(0, SCREENFUL)}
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
