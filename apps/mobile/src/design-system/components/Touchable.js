import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../spacing';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => (
        [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]
      )}
      {...props}
    />
  );
}
