import {
  FLIGHT_KEYS, FLIGHT_RANGES, formatNumber, fullNameOf, labelOf, stabilityClassOf, stabilityOf,
} from '@bagwright/discs';
import { View } from 'react-native';

import { Card, IconButton, Text, layout, makeStyles, spacing } from '../../design-system';
import { FlightTile } from './FlightTiles';

const useStyles = makeStyles((theme) => ({
  section: { padding: spacing.xs, paddingBottom: spacing.sm, gap: 2 },
  divided: { borderTopWidth: 1, borderColor: theme.border },
  label: { paddingLeft: spacing.xs },
  cells: { flexDirection: 'row', gap: 2 },
}));

// Four columns leave no room for very large text.
const Cell = (props) => (
  <Text variant="caption" maxFontSizeMultiplier={1.2} style={layout.centerText} {...props} />
);

const ROWS = [
  ['Brand', (mold) => <Cell>{mold.brand}</Cell>],
  ...FLIGHT_KEYS.map((key) => [
    FLIGHT_RANGES[key].label, (mold) => <FlightTile flightKey={key} flight={mold} />,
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
    <Card padded={false}>
      <Row molds={molds} renderCell={renderName} />
      {ROWS.map(([label, renderCell]) => (
        <Row key={label} label={label} molds={molds} renderCell={renderCell} />
      ))}
    </Card>
  );
}
