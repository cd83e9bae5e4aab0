import { View } from 'react-native';

// Discs standing in a bag, one lifted, on a grid of 28. It looks the same in both themes.
const DISCS = [
  { left: 7, top: 8, height: 12, color: '#FFFFFF' },
  { left: 11, top: 6, height: 16, color: '#FFFFFF' },
  { left: 15, top: 4, height: 14, color: '#FFC857' },
  { left: 19, top: 8, height: 12, color: '#FFFFFF' },
];

export default function AppMark({ size }) {
  const unit = size / 28;
  return (
    <View style={{ width: size, height: size, borderRadius: 8 * unit, backgroundColor: '#0B6B57' }}>
      {DISCS.map(({ left, top, height, color }) => (
        <View
          key={left}
          style={{
            position: 'absolute',
            left: left * unit,
            top: top * unit,
            width: 2.2 * unit,
            height: height * unit,
            borderRadius: 1.1 * unit,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}
