import {
  FLIGHT_KEYS,
  buildGapReport,
  cellOf,
  checkFlightNumber,
  countOf,
  formatNumber,
  labelOf,
  stabilityOf,
} from '@bagwright/discs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Text, layout, spacing } from '../../design-system';
import { selectBagDiscs } from '../../store/bags/bagSelectors';
import useCellStyles from './useCellStyles';

const styles = StyleSheet.create({
  card: { minHeight: 90, gap: spacing.inset },
  grid: { width: 70, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  cell: { width: 22, height: 11, borderRadius: 3 },
});

function headlineOf(cell, bagName) {
  if (cell.status === 'gap') return `Fills a gap in ${bagName}`;
  if (cell.status === 'outside') return `First at this speed in ${bagName}`;
  return `${countOf(cell.discs.length, 'disc')} like this already in ${bagName}`;
}

/** Where the typed flight numbers land in the bag's Gap Report, without the entry being edited. */
export default function GapPreview({ texts, bag, entryId }) {
  const fills = useCellStyles();
  const discs = useSelector((state) => selectBagDiscs(state, bag?.id));
  const flight = Object.fromEntries(
    FLIGHT_KEYS.map((key) => [key, checkFlightNumber(key, texts[key]).value]),
  );

  const invalid = FLIGHT_KEYS.filter((key) => flight[key] === undefined);
  if (invalid.length > 0) {
    const culprit = invalid.length > 1 ? 'flight numbers' : invalid[0];
    return (
      <Card style={[layout.row, styles.card]}>
        <Text tone="muted">{`Fix the ${culprit} to see where this disc lands in your bag.`}</Text>
      </Card>
    );
  }

  const report = buildGapReport(discs.filter((disc) => disc.id !== entryId));
  const landing = cellOf(report, flight);
  return (
    <Card accessible style={[layout.row, styles.card]}>
      <View style={styles.grid}>
        {report.rows.flatMap((row) => row.cells).map((cell) => (
          <View
            key={cell.band.label + cell.stability}
            style={[styles.cell, fills[cell === landing ? 'landing' : cell.status]]}
          />
        ))}
      </View>
      <View style={layout.fill}>
        <Text variant="heading">{headlineOf(landing, bag?.name ?? 'your bag')}</Text>
        <Text variant="caption" tone="muted">
          {`${labelOf(landing.stability)} · speed ${landing.band.label}`}
        </Text>
        <Text variant="caption" tone="muted">
          {`Stability ${formatNumber(stabilityOf(flight))} (turn + fade)`}
        </Text>
      </View>
    </Card>
  );
}
