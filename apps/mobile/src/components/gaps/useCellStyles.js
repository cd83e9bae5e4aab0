import { makeStyles } from '../../design-system';

/** A fill for each status of a Gap Report cell. */
export default makeStyles((theme) => ({
  filled: { backgroundColor: theme.soft },
  outside: { backgroundColor: theme.background },
  gap: {
    backgroundColor: theme.warningFill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.warning,
  },
  landing: { backgroundColor: theme.primary },
}));
