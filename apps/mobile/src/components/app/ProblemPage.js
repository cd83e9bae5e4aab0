import { EmptyState, ScreenScroll, makeStyles, spacing } from '../../design-system';

const useStyles = makeStyles((theme) => ({
  page: { backgroundColor: theme.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm, paddingVertical: 56 },
}));

export default function ProblemPage(props) {
  const styles = useStyles();
  return (
    <ScreenScroll style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" {...props} />
    </ScreenScroll>
  );
}
