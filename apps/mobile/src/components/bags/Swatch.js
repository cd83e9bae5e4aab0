import { memo } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../design-system';

const COLORS = new Map(Object.entries({
  red: '#DB3535',
  orange: '#FB8A2E',
  yellow: '#F7D433',
  gold: '#D9A928',
  lime: '#A4DC34',
  green: '#3DB863',
  mint: '#9BE3C3',
  teal: '#1FA5A0',
  turquoise: '#36CFD0',
  aqua: '#4FD5E6',
  blue: '#3374CE',
  navy: '#233A7A',
  purple: '#8A4FD0',
  violet: '#9A62DE',
  lavender: '#C3A9F0',
  magenta: '#DB3FB0',
  pink: '#FF75C8',
  peach: '#FFBE98',
  maroon: '#7E2030',
  brown: '#8A5A35',
  tan: '#D0B28A',
  cream: '#F6EED6',
  white: '#FFFFFF',
  silver: '#C2C8CC',
  gray: '#8E9794',
  grey: '#8E9794',
  black: '#111111',
}));

const useStyles = makeStyles((theme) => ({
  outline: { borderWidth: 2, borderColor: theme.border, borderStyle: 'dashed' },
  rim: { borderWidth: 3, borderColor: theme.isDark ? '#FFFFFF38' : '#00000024' },
}));

function Swatch({ color, size = 34 }) {
  const styles = useStyles();
  const word = color?.toLowerCase().split(/[^a-z]+/).find((part) => COLORS.has(part));
  const disc = { width: size, height: size, borderRadius: size, backgroundColor: COLORS.get(word) };
  return <View style={[disc, word ? styles.rim : styles.outline]} />;
}

export default memo(Swatch);
