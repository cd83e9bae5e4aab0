import { View } from 'react-native';

import layout from '../layout';
import Text from './Text';

export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[layout.tight, style]}>
      <Text variant="label">
        {label}
        {hint && <Text variant="caption" tone="muted">{` ${hint}`}</Text>}
      </Text>
      {children}
      {error && <Text variant="caption" tone="error" role="alert">{error}</Text>}
    </View>
  );
}
