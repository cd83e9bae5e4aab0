import { labelOf } from '@bagwright/discs';
import { useSelector } from 'react-redux';

import { Icon, Text, Touchable, layout, makeStyles, spacing } from '../../design-system';
import { selectChosenBrands, selectFilters } from '../../store/search/searchSelectors';
import { dotted } from '../discs/discWords';
import { describeRanges } from './filterWords';

const useStyles = makeStyles((theme) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: theme.soft,
  },
}));

/** Keeps the active filters in sight once their chips have scrolled away. */
export default function PinnedFilters({ onPress }) {
  const styles = useStyles();
  const { ranges, type, stability, similar } = useSelector(selectFilters);
  const brands = useSelector(selectChosenBrands);
  const summary = dotted(
    similar && 'Similar to criteria',
    ...[type, stability].filter(Boolean).map(labelOf),
    ...describeRanges(ranges).map((range) => range.label),
    ...brands.map((brand) => brand.name),
  );
  if (!summary) return null;

  return (
    <Touchable aria-label={`Filters: ${summary}`} style={[layout.row, styles.bar]} onPress={onPress}>
      <Icon name="options-outline" size={18} tone="primary" />
      <Text variant="label" tone="primary" numberOfLines={3}>{summary}</Text>
    </Touchable>
  );
}
