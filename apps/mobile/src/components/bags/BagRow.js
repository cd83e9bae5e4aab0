import { buildGapReport, countOf } from '@bagwright/discs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Icon, Text, Touchable, layout, spacing } from '../../design-system';
import { selectBagDiscs } from '../../store/bags/bagSelectors';
import { dotted } from '../discs/discWords';
import Swatch from './Swatch';

const MOST_SWATCHES = 10;

const styles = StyleSheet.create({ body: { padding: spacing.md } });

export default function BagRow({ bag, onPress }) {
  const discs = useSelector((state) => selectBagDiscs(state, bag.id));
  const count = countOf(discs.length, 'disc');
  const gaps = discs.length > 0 && countOf(buildGapReport(discs).gapCount, 'gap');

  return (
    <Card padded={false}>
      <Touchable aria-label={`${bag.name}, ${count}`} style={[layout.row, styles.body]} onPress={onPress}>
        <View style={[layout.fill, layout.tight]}>
          <Text variant="title">{bag.name}</Text>
          <Text tone="muted">{dotted(count, gaps)}</Text>
          {discs.length > 0 && (
            <View style={[layout.row, layout.tight]}>
              {discs.slice(0, MOST_SWATCHES).map(({ id, color }) => (
                <Swatch key={id} color={color} size={22} />
              ))}
            </View>
          )}
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </Touchable>
    </Card>
  );
}
