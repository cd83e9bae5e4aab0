import { Text as NativeText, StyleSheet } from 'react-native';

import { makeStyles } from '../ThemeProvider';
import { typography } from '../typography';

const TONES = ['text', 'muted', 'error', 'primary', 'onPrimary', 'warning', 'surface'];

const variants = StyleSheet.create(typography);
const useTones = makeStyles((theme) => Object.fromEntries(
  TONES.map((tone) => [tone, { color: theme[tone], flexShrink: 1, minWidth: 0 }]),
));

export default function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const tones = useTones();
  return <NativeText style={[variants[variant], tones[tone], style]} {...props} />;
}
