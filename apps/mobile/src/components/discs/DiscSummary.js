import { memo } from 'react';
import { formatNumber, labelOf, stabilityClassOf, stabilityOf } from '@bagwright/discs';
import { View } from 'react-native';

import { Card, Text, layout } from '../../design-system';
import DiscTags from './DiscTags';
import { brandAndTypeOf, dotted } from './discWords';
import FlightTiles from './FlightTiles';

function DiscSummary({ disc }) {
  const stability = `${labelOf(stabilityClassOf(disc))} (stability ${formatNumber(stabilityOf(disc))})`;
  return (
    <Card>
      <View style={layout.wrap}>
        <Text variant="display" role="heading">{disc.name}</Text>
        <DiscTags disc={disc} />
      </View>
      <Text variant="caption" tone="muted">{dotted(brandAndTypeOf(disc), stability)}</Text>
      <FlightTiles large flight={disc} />
    </Card>
  );
}

export default memo(DiscSummary);
