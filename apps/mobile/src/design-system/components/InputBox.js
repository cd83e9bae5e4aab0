import { useContext, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { radius, spacing } from '../spacing';
import { makeStyles, useTheme } from '../ThemeProvider';
import { fonts } from '../typography';
import { KeepInSight } from './ScreenScroll';

const useStyles = makeStyles((theme) => ({
  box: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: radius.control,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: theme.primary, boxShadow: `0 0 0 1px ${theme.primary}` },
  invalid: { borderColor: theme.error },
  focusedInvalid: { boxShadow: `0 0 0 1px ${theme.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.inset,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: theme.text,
    // The box shows focus in its place.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

/** A text input in its frame, with room for a control on either side. */
export default function InputBox({ start, end, invalid, style, onBlur, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  const frame = useRef(null);
  const keepInSight = useContext(KeepInSight);
  const [focused, setFocused] = useState(false);
  const ring = focused && [styles.focused, invalid && styles.focusedInvalid];

  return (
    <View ref={frame} style={[styles.box, ring, invalid && styles.invalid]}>
      {start}
      <TextInput
        autoCorrect={false}
        autoComplete="off"
        aria-invalid={invalid}
        placeholderTextColor={theme.muted}
        cursorColor={theme.primary}
        style={[styles.input, style]}
        onFocus={() => {
          setFocused(true);
          keepInSight(frame.current);
        }}
        onBlur={() => {
          setFocused(false);
          keepInSight(null);
          onBlur?.();
        }}
        {...props}
      />
      {end}
    </View>
  );
}
