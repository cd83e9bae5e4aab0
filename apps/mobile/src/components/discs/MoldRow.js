import { fullNameOf } from '@bagwright/discs';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Card, Text, Touchable, layout, spacing } from '../../design-system';
import { selectMold } from '../../store/catalog/catalogSelectors';
import { brandAndTypeOf, spokenDiscOf } from './discWords';
import FlightTiles from './FlightTiles';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.inset },
  body: { flex: 1, gap: spacing.xs, padding: spacing.inset, paddingRight: spacing.xs },
});

function MoldRow({ moldId, onOpen, onAdd }) {
  const mold = useSelector((state) => selectMold(state, moldId));
  if (!mold) return null;

  return (
    <Card padded={false} style={[layout.listItem, styles.card]} testID="mold-row">
      <Touchable aria-label={spokenDiscOf(mold)} style={styles.body} onPress={() => onOpen(mold)}>
        <Text variant="heading">
          {mold.name}
          <Text variant="caption" tone="muted">{` ${brandAndTypeOf(mold)}`}</Text>
        </Text>
        <FlightTiles flight={mold} />
      </Touchable>
      <Button
        compact
        kind="soft"
        icon="add"
        label="Add"
        aria-label={`Add ${fullNameOf(mold)}`}
        onPress={() => onAdd(mold)}
      />
    </Card>
  );
}

export default memo(MoldRow);
