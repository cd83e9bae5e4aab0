import { StyleSheet, View } from 'react-native';

import layout from '../layout';
import { spacing } from '../spacing';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: spacing.inset, paddingVertical: spacing.xs },
});

export default function ActionRow({ icon, label, description, endIcon, tone, ...props }) {
  return (
    <Touchable style={[layout.row, styles.row]} {...props}>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'primary'} />}
      <View style={layout.fill}>
        <Text tone={tone}>{label}</Text>
        {description ? <Text variant="caption" tone="muted">{description}</Text> : null}
      </View>
      {endIcon && <Icon name={endIcon} />}
    </Touchable>
  );
}
