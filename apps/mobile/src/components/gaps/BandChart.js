import { countOf } from '@bagwright/discs';
import { View } from 'react-native';

import { Card, Text, layout, makeStyles } from '../../design-system';

const TALLEST_BAR = 72;

const useStyles = makeStyles((theme) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    width: 40,
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: theme.primary,
  },
}));

export default function BandChart({ report }) {
  const styles = useStyles();
  const most = Math.max(...report.rows.map((row) => row.count));

  return (
    <Card>
      <Text variant="heading" role="heading">Discs per speed band</Text>
      <View style={styles.chart}>
        {report.rows.map(({ band, count }) => (
          <View
            key={band.label}
            accessible
            role="img"
            aria-label={`Speed ${band.label}: ${countOf(count, 'disc')}`}
            style={[layout.fill, layout.center, layout.tight]}
          >
            <Text variant="label">{count}</Text>
            <View style={[styles.bar, { height: (count / most) * TALLEST_BAR }]} />
            <Text variant="caption">{band.label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
