import { memo } from 'react';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useTheme } from '../ThemeProvider';

function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
}

export default memo(Icon);
