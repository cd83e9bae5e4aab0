import { DISC_TYPES, labelOf } from '@bagwright/discs';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Chip, ChipStrip, layout } from '../../design-system';
import { selectChosenBrands, selectFilters } from '../../store/search/searchSelectors';
import { brandToggled, filtersChanged, rangeChanged } from '../../store/search/searchSlice';
import { describeRanges } from './filterWords';

const Chips = memo(({ filters: { ranges, type, stability, similar }, onOpenSheet }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const brands = useSelector(selectChosenBrands);
  const moved = describeRanges(ranges);

  const active = [
    ...brands.map(({ id, name }) => ({ key: id, label: name, undo: brandToggled(id) })),
    ...moved.map(({ key, label }) => ({ key, label, undo: rangeChanged({ key }) })),
    stability && {
      key: stability, label: labelOf(stability), undo: filtersChanged({ stability: null }),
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
        {active.map(({ key, label, undo }) => (
          <Chip
            key={key}
            selected
            label={label}
            aria-label={`Remove filter: ${label}`}
            endIcon="close"
            onPress={() => dispatch(undo)}
          />
        ))}
        {moved.length > 0 && (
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
});

export default function FilterChips({ onOpenSheet }) {
  // Deferred, so that a slider being dragged in front of these chips is drawn first.
  return <Chips filters={useDeferredValue(useSelector(selectFilters))} onOpenSheet={onOpenSheet} />;
}
