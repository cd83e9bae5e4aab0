import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, layout, spacing } from '../../design-system';
import DiscTags from '../discs/DiscTags';
import { entryDetailsOf, spokenDiscOf } from '../discs/discWords';
import FlightTiles from '../discs/FlightTiles';
import Swatch from './Swatch';

const styles = StyleSheet.create({
  row: { padding: spacing.inset, gap: 10 },
});

export default function EntryRow({ disc, note, ...props }) {
  const details = entryDetailsOf(disc);
  const tags = [disc.isCustom && 'custom', disc.discontinued && 'discontinued'];

  return (
    <Touchable
      testID="entry-row"
      aria-label={spokenDiscOf(disc, ...tags, details, note)}
      style={[layout.row, styles.row]}
      {...props}
    >
      <Swatch color={disc.color} />
      <View style={[layout.fill, layout.tight]}>
        <View style={layout.wrap}>
          <Text variant="heading">
            {disc.name}
            {disc.brand && <Text variant="caption" tone="muted">{` ${disc.brand}`}</Text>}
          </Text>
          <DiscTags disc={disc} />
        </View>
        <FlightTiles flight={disc} />
        {details !== '' && <Text variant="caption" tone="muted" numberOfLines={2}>{details}</Text>}
        {note && <Text variant="caption" tone="muted">{note}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
