import { StyleSheet } from 'react-native';

import { spacing } from './spacing';

export default StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tight: { gap: spacing.xs },
  stack: { gap: spacing.inset },
  page: { paddingHorizontal: spacing.md, paddingVertical: spacing.inset, gap: spacing.inset },
  // A virtual list can't measure `gap`, so its items carry their own margin.
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  listItem: { marginBottom: spacing.sm },
});
