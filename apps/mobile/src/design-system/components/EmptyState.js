import { View } from 'react-native';

import layout from '../layout';
import { spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import Icon from './Icon';
import Text from './Text';

const useStyles = makeStyles((theme) => ({
  state: { padding: spacing.md, paddingTop: spacing.lg, gap: spacing.sm },
  badge: {
    alignSelf: 'center', width: 64, height: 64, borderRadius: 32, backgroundColor: theme.soft,
  },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
}));

export default function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={[layout.center, styles.badge]}>
        <Icon name={icon} size={30} tone="primary" />
      </View>
      <Text variant="heading" role="heading" style={layout.centerText}>{title}</Text>
      {message && <Text tone="muted" style={layout.centerText}>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
