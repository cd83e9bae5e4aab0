import { useEffect, useMemo, useState } from 'react';
import {
  Animated, Easing, KeyboardAvoidingView, Modal, PanResponder, Platform, Pressable, View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import layout from '../layout';
import { TOUCH_TARGET, radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import ScreenScroll from './ScreenScroll';
import Text from './Text';

const TITLE_ID = 'sheet-title';
const RISE = 48;

const useStyles = makeStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.surface,
  },
  tall: { flexBasis: '100%' },
  handleArea: { height: spacing.lg },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: theme.border },
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flexShrink: 1 },
  footer: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
}));

/**
 * A bottom sheet, open while it is mounted. iOS can't present one modal as another closes, so a
 * flow of several steps keeps one Sheet and changes the SheetPage inside it.
 */
export function Sheet({ onClose, tall, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  const swipeDown = useMemo(() => PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderRelease: (event, { dy }) => dy > spacing.lg && onClose(),
  }), [onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={TITLE_ID}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <Pressable
          role="button"
          aria-label="Close"
          style={[layout.grow, { minHeight: top + TOUCH_TARGET }]}
          onPress={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            tall && styles.tall,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={[layout.center, styles.handleArea]} {...swipeDown.panHandlers}>
            <View style={styles.handle} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Pass `scrolls={false}` when the content is a list that scrolls itself. */
export function SheetPage({ title, subtitle, aside, footer, scrolls = true, children }) {
  const styles = useStyles();
  return (
    <>
      <View style={[layout.wrap, styles.header]}>
        <View style={styles.titles}>
          <Text id={TITLE_ID} variant="title" role="heading" numberOfLines={3}>{title}</Text>
          {subtitle && <Text variant="caption" tone="muted">{subtitle}</Text>}
        </View>
        {aside}
      </View>
      {scrolls ? <ScreenScroll>{children}</ScreenScroll> : children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}
