import { STABILITY_CLASSES, countOf, labelOf } from '@bagwright/discs';
import { StyleSheet, View } from 'react-native';

import { Card, Text, Touchable, layout, spacing } from '../../design-system';
import useCellStyles from './useCellStyles';

const TONES = { filled: 'primary', gap: 'warning', outside: 'muted' };
const SPOKEN = { gap: 'gap', outside: 'outside your range' };
// Three columns and their labels have to fit across a small phone.
const MAX_SCALE = 1.3;
const SOFT_HYPHEN = '\u00AD';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  band: { width: 74, justifyContent: 'center' },
  cell: { flex: 1, minHeight: 54, borderRadius: 10 },
});

function Cell({ cell, onPress }) {
  const fills = useCellStyles();
  const { band, stability, status, discs } = cell;
  const Box = status === 'outside' ? View : Touchable;
  const behavior = status === 'outside' ? { accessible: true, role: 'img' } : { onPress };

  return (
    <Box
      aria-label={`Speed ${band.label}, ${stability}: ${SPOKEN[status] ?? countOf(discs.length, 'disc')}`}
      style={[layout.center, styles.cell, fills[status]]}
      {...behavior}
    >
      <Text variant={status === 'outside' ? 'body' : 'heading'} tone={TONES[status]}>
        {discs.length}
      </Text>
      {status === 'gap' && <Text variant="tag" tone="warning">Gap</Text>}
    </Box>
  );
}

export default function GapGrid({ report, onCellPress }) {
  return (
    <Card>
      <View style={styles.row} aria-hidden>
        <View style={styles.band} />
        {STABILITY_CLASSES.map((stability) => (
          <Text
            key={stability}
            variant="tag"
            tone="muted"
            maxFontSizeMultiplier={MAX_SCALE}
            style={[layout.fill, layout.centerText]}
          >
            {labelOf(stability).replace('stable', `${SOFT_HYPHEN}stable`)}
          </Text>
        ))}
      </View>
      {report.rows.map(({ band, inSpan, cells }) => (
        <View key={band.label} style={styles.row}>
          <View style={styles.band} aria-hidden>
            <Text variant="label" tone={inSpan ? 'text' : 'muted'}>{band.label}</Text>
            <Text variant="tag" tone="muted" maxFontSizeMultiplier={MAX_SCALE}>{band.name}</Text>
          </View>
          {cells.map((cell) => (
            <Cell key={cell.stability} cell={cell} onPress={() => onCellPress(cell)} />
          ))}
        </View>
      ))}
    </Card>
  );
}
