import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, spacing } from '../spacing';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

const styles = StyleSheet.create({
  icon: { justifyContent: 'center', paddingLeft: spacing.inset },
  // Android selects the text again if a focused input changes width, losing the first key.
  roomForClear: { width: TOUCH_TARGET },
});

export default function SearchBox({ label, value, onChangeText, ...props }) {
  const input = useRef(null);
  const clear = () => {
    onChangeText('');
    input.current.focus();
  };

  return (
    <InputBox
      ref={input}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      selectTextOnFocus
      start={<View style={styles.icon}><Icon name="search-outline" /></View>}
      end={value === '' ? <View style={styles.roomForClear} /> : (
        <IconButton icon="close-circle" label="Clear text" size={20} tone="muted" onPress={clear} />
      )}
      {...props}
    />
  );
}
