import { Switch, View } from 'react-native';

import layout from '../layout';
import { useTheme } from '../ThemeProvider';
import Text from './Text';

export default function SwitchRow({ label, description, ...props }) {
  const theme = useTheme();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="action">{label}</Text>
        <Text variant="caption" tone="muted">{description}</Text>
      </View>
      <Switch
        aria-label={label}
        hitSlop={12}
        trackColor={{ true: theme.primary, false: theme.muted }}
        thumbColor="#FFFFFF"
        activeThumbColor="#FFFFFF"
        {...props}
      />
    </View>
  );
}
