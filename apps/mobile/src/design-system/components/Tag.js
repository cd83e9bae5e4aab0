import { spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import Text from './Text';

const useStyles = makeStyles((theme) => ({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: 6, overflow: 'hidden' },
  primary: { backgroundColor: theme.soft },
  warning: { backgroundColor: theme.warningFill },
}));

export default function Tag({ label, tone = 'primary' }) {
  const styles = useStyles();
  return <Text variant="tag" tone={tone} style={[styles.tag, styles[tone]]}>{label}</Text>;
}
