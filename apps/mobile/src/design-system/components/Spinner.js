import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../spacing';
import { useTheme } from '../ThemeProvider';

const styles = StyleSheet.create({ large: { padding: spacing.lg } });

export default function Spinner({ label, size = 'large' }) {
  const { primary } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={primary} style={styles[size]} />;
}
