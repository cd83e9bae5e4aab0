import { FLIGHT_KEYS, FLIGHT_RANGES, FLIGHT_STEP, formatNumber, formatRange } from '@bagwright/discs';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { RangeSliders, Sheet, SheetPage, SwitchRow, Text, layout } from '../../design-system';
import { selectFilters } from '../../store/search/searchSelectors';
import { filtersChanged, isFullRange, rangeChanged } from '../../store/search/searchSlice';
import FilterSheetFooter from './FilterSheetFooter';

function FlightRange({ flightKey: key }) {
  const dispatch = useDispatch();
  const { label, min, max } = FLIGHT_RANGES[key];
  const storedRange = useSelector((state) => selectFilters(state).ranges[key]);
  // Non-null during a drag. Dispatching every step would re-render the screen behind the sheet.
  const [draftRange, setDraftRange] = useState(null);
  const range = draftRange ?? storedRange ?? [min, max];
  const commitRange = (newRange) => {
    setDraftRange(null);
    dispatch(rangeChanged({ key, range: newRange }));
  };

  return (
    <View>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>{label}</Text>
        <Text variant="label" tone={isFullRange(key, range) ? 'muted' : 'primary'}>
          {formatRange(key, ...range)}
        </Text>
      </View>
      <RangeSliders
        name={key}
        min={min}
        max={max}
        step={FLIGHT_STEP}
        range={range}
        format={formatNumber}
        onDragStart={() => setDraftRange(range)}
        onChange={draftRange ? setDraftRange : commitRange}
        onDragEnd={commitRange}
      />
    </View>
  );
}

function SimilarSwitch() {
  const dispatch = useDispatch();
  const similar = useSelector((state) => selectFilters(state).similar);
  const hasMoved = useSelector((state) => Object.keys(selectFilters(state).ranges).length > 0);
  return (
    <SwitchRow
      label="Similar to criteria"
      description={hasMoved ? 'The 10 closest to your ranges’ middles.' : 'Move a slider first.'}
      disabled={!hasMoved}
      value={similar}
      onValueChange={(value) => dispatch(filtersChanged({ similar: value }))}
    />
  );
}

export default function FlightSheet({ onClose }) {
  return (
    <Sheet onClose={onClose}>
      <SheetPage
        title="Flight numbers"
        footer={<FilterSheetFooter cleared={{ ranges: {}, similar: false }} onDone={onClose} />}
      >
        {FLIGHT_KEYS.map((key) => <FlightRange key={key} flightKey={key} />)}
        <SimilarSwitch />
      </SheetPage>
    </Sheet>
  );
}
