import layout from '../layout';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, size = 24, tone, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[layout.center, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
