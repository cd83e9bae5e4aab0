import {
  FLIGHT_RANGES, formatNumber, formatRange, splitFlight, stepFlightNumber,
} from '@bagwright/discs';
import { AccessibilityInfo, Platform } from 'react-native';

import { IconButton, TextField, fonts, layout, makeStyles } from '../../design-system';

// The only keypads with both a minus sign and a decimal point.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

const useStyles = makeStyles((theme) => ({
  step: { backgroundColor: theme.soft },
  input: { fontFamily: fonts.bold, fontSize: 20, paddingHorizontal: 0, textAlign: 'center' },
}));

export default function FlightField({ form, flightKey: key }) {
  const styles = useStyles();
  const field = form.field(key);

  // Typed by hand, "12/5/-1/2" may be on its way to "12/5/-1/2.5", so only a paste spreads at once.
  const onChangeText = (text) => {
    const isKeystroke = text.slice(0, -1) === field.value || text === field.value.slice(0, -1);
    form.change((!isKeystroke && splitFlight(text)) || { [key]: text });
  };

  const stepper = (verb, icon, direction) => (
    <IconButton
      icon={icon}
      label={`${verb} ${key}`}
      size={20}
      tone="primary"
      style={styles.step}
      onPress={() => {
        const text = formatNumber(stepFlightNumber(key, field.value, direction));
        form.change({ [key]: text });
        AccessibilityInfo.announceForAccessibility(`${key} ${text}`);
      }}
    />
  );

  return (
    <TextField
      {...field}
      label={FLIGHT_RANGES[key].label}
      hint={formatRange(key)}
      keyboardType={KEYPAD}
      selectTextOnFocus
      maxFontSizeMultiplier={1.4}
      style={layout.fill}
      inputStyle={styles.input}
      start={stepper('Decrease', 'remove', -1)}
      end={stepper('Increase', 'add', 1)}
      onChangeText={onChangeText}
    />
  );
}
