import {
  FLIGHT_KEYS, FLIGHT_RANGES, formatNumber, fullNameOf, labelOf, stabilityClassOf, stabilityOf,
} from '@bagwright/discs';
import { useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Card, IconButton, Text, layout, makeStyles, spacing } from '../../design-system';
import { FlightTile } from './FlightTiles';

const MARGIN = 6;
// Four of these fit a small phone. With larger text they grow, and the table scrolls sideways.
const MIN_COLUMN = 87;

const useStyles = makeStyles((theme) => ({
  table: { margin: MARGIN },
  section: { padding: spacing.xs, paddingBottom: spacing.sm, gap: 2 },
  divided: { borderTopWidth: 1, borderColor: theme.border },
  label: { paddingLeft: spacing.xs },
  cells: { flexDirection: 'row', gap: 2 },
}));

const Cell = (props) => <Text variant="caption" style={layout.centerText} {...props} />;

const ROWS = [
  ['Brand', (mold) => <Cell>{mold.brand}</Cell>],
  ...FLIGHT_KEYS.map((key) => [
    FLIGHT_RANGES[key].label, (mold) => <FlightTile flightKey={key} value={mold[key]} />,
  ]),
  ['Stability', (mold) => (
    <>
      <Cell variant="heading">{formatNumber(stabilityOf(mold))}</Cell>
      <Cell>{labelOf(stabilityClassOf(mold))}</Cell>
    </>
  )],
  ['Plastics', (mold) => <Cell>{mold.plastics.join('\n') || 'None listed'}</Cell>],
];

function Row({ label, molds, renderCell }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.section, label && styles.divided]}>
      {label && <Text variant="tag" tone="muted" style={styles.label}>{label}</Text>}
      <View style={styles.cells}>
        {molds.map((mold) => <View key={mold.id} style={layout.fill}>{renderCell(mold)}</View>)}
      </View>
    </View>
  );
}

export default function CompareTable({ molds, onRemove }) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const minWidth = molds.length * MIN_COLUMN * screen.fontScale;
  const [room, setRoom] = useState(screen.width);

  const renderName = (mold) => (
    <>
      <IconButton
        icon="close-circle"
        tone="muted"
        label={`Remove ${fullNameOf(mold)}`}
        onPress={() => onRemove(mold)}
      />
      <Cell variant="label" role="heading">{mold.name}</Cell>
    </>
  );

  return (
    <ScrollView horizontal onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Card padded={false} style={[styles.table, { minWidth, width: room - 2 * MARGIN }]}>
        <Row molds={molds} renderCell={renderName} />
        {ROWS.map(([label, renderCell]) => (
          <Row key={label} label={label} molds={molds} renderCell={renderCell} />
        ))}
      </Card>
    </ScrollView>
  );
}
