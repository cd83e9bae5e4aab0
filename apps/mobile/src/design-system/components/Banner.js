import { View } from 'react-native';

import layout from '../layout';
import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import useAnnouncement from '../useAnnouncement';
import Icon from './Icon';
import Text from './Text';

const useStyles = makeStyles((theme) => ({
  banner: {
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: theme.warningFill,
  },
}));

export default function Banner({ icon = 'alert-circle-outline', message, children }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={[layout.row, styles.banner]}>
      <Icon name={icon} size={18} tone="warning" />
      <Text variant="label" tone="warning" style={layout.fill}>{message}</Text>
      {children}
    </View>
  );
}
