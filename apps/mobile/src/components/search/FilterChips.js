import { DISC_TYPES, labelOf } from '@bagwright/discs';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Chip, ChipStrip, layout } from '../../design-system';
import { selectChosenBrands, selectFilters } from '../../store/search/searchSelectors';
import { brandToggled, filtersChanged, rangeChanged } from '../../store/search/searchSlice';
import { describeRanges } from './filterWords';

function FilterChips({ onOpenSheet }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { ranges, type, stability, similar } = useSelector(selectFilters);
  const brands = useSelector(selectChosenBrands);
  const activeRanges = describeRanges(ranges);

  const activeFilters = [
    ...brands.map(({ id, name }) => ({ key: id, label: name, removeAction: brandToggled(id) })),
    ...activeRanges.map(({ key, label }) => ({ key, label, removeAction: rangeChanged({ key }) })),
    stability && {
      key: stability, label: labelOf(stability), removeAction: filtersChanged({ stability: null }),
    },
  ].filter(Boolean);

  return (
    <>
      <ChipStrip>
        <Chip label="Brands" endIcon="chevron-down" onPress={() => onOpenSheet({ brands: true })} />
        <Chip
          label="Flight numbers"
          icon="options-outline"
          onPress={() => onOpenSheet({ flight: true })}
        />
        <Chip label="Plastics" onPress={() => navigation.navigate('PlasticCompare')} />
      </ChipStrip>
      <View style={layout.wrap}>
        {DISC_TYPES.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={labelOf(option)}
            selected={option === type}
            onPress={() => dispatch(filtersChanged({ type: option === type ? null : option }))}
          />
        ))}
        {activeFilters.map(({ key, label, removeAction }) => (
          <Chip
            key={key}
            selected
            label={label}
            aria-label={`Remove filter: ${label}`}
            endIcon="close"
            onPress={() => dispatch(removeAction)}
          />
        ))}
        {activeRanges.length > 0 && (
          <Chip
            role="checkbox"
            label="Similar to criteria"
            selected={similar}
            onPress={() => dispatch(filtersChanged({ similar: !similar }))}
          />
        )}
      </View>
    </>
  );
}

export default memo(FilterChips);
