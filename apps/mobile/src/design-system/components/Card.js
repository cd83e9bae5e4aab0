import { View } from 'react-native';

import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';

const useStyles = makeStyles((theme) => ({
  card: {
    backgroundColor: theme.surface,
    borderRadius: radius.card,
    boxShadow: '0 1px 2px rgba(20, 33, 30, 0.14)',
  },
  padded: { padding: spacing.inset, gap: spacing.xs },
}));

export default function Card({ padded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}
