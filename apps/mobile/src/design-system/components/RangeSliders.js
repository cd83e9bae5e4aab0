import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import layout from '../layout';
import { TOUCH_TARGET } from '../spacing';
import { useTheme } from '../ThemeProvider';
import Text from './Text';

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

const styles = StyleSheet.create({
  label: { minWidth: 32 },
  slider: { flex: 1, height: TOUCH_TARGET },
});

/**
 * Renders one slider per bound of `range`, keeping `range[0] <= range[1]`.
 * `onChange` and `onDragEnd` receive the new range. Screen readers can trigger `onChange`
 * without `onDragStart` or `onDragEnd`.
 */
export default function RangeSliders({
  name, min, max, step, range, format, onChange, onDragStart, onDragEnd,
}) {
  const theme = useTheme();
  // Slider treats `value={0}` as unset, so it receives 1-based step indexes.
  const getStepIndex = (value) => (value - min) / step + 1;
  const getStepValue = (stepIndex) => min + (Math.round(stepIndex) - 1) * step;
  const [low, high] = range;
  const bounds = [
    { label: 'Minimum', value: low, lowerLimit: min, upperLimit: high },
    { label: 'Maximum', value: high, lowerLimit: low, upperLimit: max },
  ];

  return bounds.map(({ label, value, lowerLimit, upperLimit }, index) => {
    const isLow = index === 0;
    const buildRange = (newValue) => {
      const clampedValue = Math.min(upperLimit, Math.max(lowerLimit, newValue));
      return isLow ? [clampedValue, high] : [low, clampedValue];
    };
    const handleKeyDown = ({ key }) => {
      if (KEY_STEPS[key]) onChange(buildRange(value + KEY_STEPS[key] * step));
    };
    return (
      <View key={label} style={layout.row}>
        <Text variant="caption" tone="muted" style={styles.label} aria-hidden>
          {label.slice(0, 3)}
        </Text>
        <Slider
          style={styles.slider}
          step={1}
          minimumValue={1}
          maximumValue={getStepIndex(max)}
          lowerLimit={isLow ? 0 : getStepIndex(lowerLimit)}
          upperLimit={getStepIndex(upperLimit) + (isLow ? 0 : 1)}
          value={getStepIndex(value)}
          onSlidingStart={onDragStart}
          onValueChange={(stepIndex) => onChange(buildRange(getStepValue(stepIndex)))}
          onSlidingComplete={(stepIndex) => onDragEnd(buildRange(getStepValue(stepIndex)))}
          tapToSeek
          thumbTintColor={theme.primary}
          minimumTrackTintColor={isLow ? theme.border : theme.primary}
          maximumTrackTintColor={isLow ? theme.primary : theme.border}
          tabIndex={0}
          onKeyDown={handleKeyDown}
          accessibilityLabel={`${label} ${name}`}
          accessibilityValue={{ text: format(value) }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
        />
      </View>
    );
  });
}
