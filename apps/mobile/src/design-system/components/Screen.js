import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import layout from '../layout';
import { spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  bar: { backgroundColor: theme.surface, borderColor: theme.border },
  header: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.md, paddingTop: spacing.inset },
}));

/** Keeps its content clear of the keyboard, the home bar and side notches. */
export function Screen({ children }) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={[layout.fill, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScreenHeader({ style, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return <View style={[styles.bar, styles.header, style, { paddingTop }]}>{children}</View>;
}

/** Its surface runs on under the home bar. */
export function ScreenFooter({ style, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const underHomeBar = { marginBottom: -bottom, paddingBottom: bottom + spacing.inset };
  return <View style={[styles.bar, styles.footer, underHomeBar, style]}>{children}</View>;
}
