import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const useStyles = makeStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.inset,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  selected: { backgroundColor: theme.primary, borderColor: theme.primary },
}));

export default function Chip({ label, selected = false, icon, endIcon, role = 'button', ...props }) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant={selected ? 'label' : 'small'} tone={tone} numberOfLines={1}>{label}</Text>
      {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
