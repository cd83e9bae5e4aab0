import { View } from 'react-native';

import layout from '../layout';
import Chip from './Chip';

/** One of `options`, each `{ id, name }`. */
export default function ChipChoice({ label, options, value, disabled, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === value}
          disabled={disabled}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
