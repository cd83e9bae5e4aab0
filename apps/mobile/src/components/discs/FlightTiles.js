import { FLIGHT_KEYS, FLIGHT_RANGES, describeFlight, formatNumber } from '@bagwright/discs';
import { memo } from 'react';
import { Text, View } from 'react-native';

import { fonts, makeStyles, radius, spacing, typography } from '../../design-system';

const useStyles = makeStyles(({ tints }) => ({
  speed: tints.red,
  glide: tints.blue,
  turn: tints.purple,
  fade: tints.green,
  tiles: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
  tile: {
    ...typography.heading,
    minWidth: 47,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.tile,
    overflow: 'hidden',
    textAlign: 'center',
  },
  large: { ...typography.display, flexGrow: 1, minWidth: '22%', paddingVertical: spacing.xs },
  label: { fontFamily: fonts.regular, fontSize: 12 },
  largeLabel: { fontFamily: fonts.regular, fontSize: 14 },
}));

export const FlightTile = memo(({ flightKey, value, large }) => {
  const styles = useStyles();
  const { label } = FLIGHT_RANGES[flightKey];
  return (
    <Text style={[styles.tile, styles[flightKey], large && styles.large]}>
      <Text style={large ? styles.largeLabel : styles.label}>{large ? label : label[0]}</Text>
      {(large ? '\n' : ' ') + formatNumber(value)}
    </Text>
  );
});

export default function FlightTiles({ flight, large }) {
  const styles = useStyles();
  return (
    <View role="img" accessible={large} aria-label={describeFlight(flight)} style={styles.tiles}>
      {FLIGHT_KEYS.map((key) => (
        <FlightTile key={key} flightKey={key} value={flight[key]} large={large} />
      ))}
    </View>
  );
}
