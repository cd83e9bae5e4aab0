import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import layout from '../layout';
import { TOUCH_TARGET } from '../spacing';
import { useTheme } from '../ThemeProvider';
import Text from './Text';

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

const styles = StyleSheet.create({
  end: { minWidth: 32 },
  slider: { flex: 1, height: TOUCH_TARGET },
});

/** A slider for each end of `range`. They can meet but not cross. */
export default function RangeSliders({ name, min, max, step, range, format, onChange }) {
  const theme = useTheme();
  // The slider treats a value of 0 as unset, so it is given positions that start at 1.
  const positionOf = (value) => (value - min) / step + 1;
  const [low, high] = range;
  const ends = [
    { word: 'Minimum', value: low, floor: min, ceiling: high, rangeAt: (to) => [to, high] },
    { word: 'Maximum', value: high, floor: low, ceiling: max, rangeAt: (to) => [low, to] },
  ];

  return ends.map(({ word, value, floor, ceiling, rangeAt }, index) => {
    const isLow = index === 0;
    const moveTo = (to) => onChange(rangeAt(Math.min(ceiling, Math.max(floor, to))));
    return (
      <View key={word} style={layout.row}>
        <Text variant="caption" tone="muted" style={styles.end} aria-hidden>
          {word.slice(0, 3)}
        </Text>
        <Slider
          style={styles.slider}
          step={1}
          minimumValue={1}
          maximumValue={positionOf(max)}
          lowerLimit={isLow ? 0 : positionOf(floor)}
          upperLimit={positionOf(ceiling) + (isLow ? 0 : 1)}
          value={positionOf(value)}
          onValueChange={(position) => moveTo(min + (Math.round(position) - 1) * step)}
          tapToSeek
          thumbTintColor={theme.primary}
          minimumTrackTintColor={isLow ? theme.border : theme.primary}
          maximumTrackTintColor={isLow ? theme.primary : theme.border}
          tabIndex={0}
          onKeyDown={({ key }) => KEY_STEPS[key] && moveTo(value + KEY_STEPS[key] * step)}
          accessibilityLabel={`${word} ${name}`}
          accessibilityValue={{ text: format(value) }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
        />
      </View>
    );
  });
}
