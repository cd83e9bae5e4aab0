import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton, ScreenFooter, Text, layout } from '../../design-system';
import { MAX_COMPARED, selectComparedMolds, trayChanged } from '../../store/compareSlice';

export default function CompareTray() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const molds = useSelector(selectComparedMolds);
  if (molds.length === 0) return null;

  return (
    <ScreenFooter style={layout.row}>
      <Text variant="action" numberOfLines={2} style={layout.fill}>
        {`${molds.length} of ${MAX_COMPARED} `}
        <Text variant="caption" tone="muted">{molds.map((mold) => mold.name).join(', ')}</Text>
      </Text>
      <IconButton
        icon="close"
        tone="muted"
        label="Empty the compare tray"
        onPress={() => dispatch(trayChanged([]))}
      />
      <Button
        label="Compare"
        aria-label="Compare side by side"
        onPress={() => navigation.navigate('Compare')}
      />
    </ScreenFooter>
  );
}
