import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../spacing';
import { makeStyles } from '../ThemeProvider';
import useAnnouncement from '../useAnnouncement';
import Text from './Text';

const SHOWN_MS = 3500;
const DOUBLE_TAP_MS = 400;
const FOOTER_HEIGHT = 84;

const useStyles = makeStyles((theme) => ({
  area: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  passThrough: { pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.inset,
    borderRadius: radius.control,
    backgroundColor: theme.text,
  },
}));

export default function Toast({ message, onExpire }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + FOOTER_HEIGHT;
  // For a moment it takes the second half of a double tap on Save, which would hit the next screen.
  const [passThrough, setPassThrough] = useState(false);
  useAnnouncement(message);

  useEffect(() => {
    const timers = [
      setTimeout(() => setPassThrough(true), DOUBLE_TAP_MS),
      setTimeout(onExpire, SHOWN_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [onExpire]);

  return (
    <View
      collapsable={false}
      style={[styles.area, { paddingBottom }, passThrough && styles.passThrough]}
    >
      <View role="status" style={styles.toast}>
        <Text variant="label" tone="surface">{message}</Text>
      </View>
    </View>
  );
}
