import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const useStyles = makeStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 13,
    borderRadius: radius.control,
  },
  compact: { paddingVertical: spacing.sm },
  label: { textAlign: 'center' },
  primary: { backgroundColor: theme.primary },
  soft: { backgroundColor: theme.soft },
  danger: { backgroundColor: theme.error },
}));

export default function Button({ label, icon, kind = 'primary', compact, style, ...props }) {
  const styles = useStyles();
  const tone = kind === 'soft' ? 'primary' : 'onPrimary';
  return (
    <Touchable style={[styles.button, styles[kind], compact && styles.compact, style]} {...props}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="action" tone={tone} style={styles.label}>{label}</Text>
    </Touchable>
  );
}
