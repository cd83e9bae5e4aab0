import { memo, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSelector } from 'react-redux';

import { Card, Icon, Text, Touchable, layout, makeStyles, radius } from '../../design-system';
import { selectBagDiscs } from '../../store/bags/bagSelectors';
import EntryRow from './EntryRow';

const ACTIONS = [
  { name: 'edit', label: 'Edit', icon: 'create-outline' },
  { name: 'move', label: 'Move', icon: 'swap-horizontal' },
  { name: 'delete', label: 'Delete', icon: 'trash-outline' },
];
const SPOKEN_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));
const ACTION_WIDTH = 66;

const useStyles = makeStyles((theme) => ({
  clip: { borderRadius: radius.card },
  face: { backgroundColor: theme.surface },
  actions: { flexDirection: 'row', width: ACTION_WIDTH * ACTIONS.length },
  edit: { backgroundColor: theme.muted },
  move: { backgroundColor: theme.primary },
  delete: { backgroundColor: theme.error },
}));

// A row stands for a position in the bag, so a sort redraws this and not its gestures.
function DiscAt({ bagId, position, ...props }) {
  const disc = useSelector((state) => selectBagDiscs(state, bagId)[position]);
  return disc && <EntryRow disc={disc} {...props} />;
}

function SwipeEntryRow({ bagId, position, onAction, onSwipeOpen }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  // The end of a swipe can also arrive as a press.
  const isSwiped = useRef(false);
  // Gestures are slow to mount, so the row is painted without them first.
  const canSwipe = useDeferredValue(true, false);
  const [isRevealed, setRevealed] = useState(false);

  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && ACTIONS.map(({ name, label, icon }) => (
        <Touchable
          key={name}
          style={[layout.fill, layout.center, styles[name]]}
          onPress={() => {
            swipeable.current.close();
            onAction(name, position);
          }}
        >
          <Icon name={icon} tone="onPrimary" />
          <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={1.4}>{label}</Text>
        </Touchable>
      ))}
    </View>
  );

  const row = (
    <DiscAt
      bagId={bagId}
      position={position}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, position)}
      onPress={() => !isSwiped.current && onAction('edit', position)}
    />
  );

  return (
    <Card padded={false} style={layout.listItem}>
      {canSwipe ? (
        <ReanimatedSwipeable
          ref={swipeable}
          overshootRight={false}
          rightThreshold={ACTION_WIDTH}
          containerStyle={styles.clip}
          childrenContainerStyle={styles.face}
          renderRightActions={renderActions}
          onSwipeableOpenStartDrag={() => {
            isSwiped.current = true;
            setRevealed(true);
            onSwipeOpen(swipeable);
          }}
          onSwipeableWillClose={() => { isSwiped.current = false; }}
          onSwipeableClose={() => setRevealed(isSwiped.current)}
        >
          {row}
        </ReanimatedSwipeable>
      ) : row}
    </Card>
  );
}

export default memo(SwipeEntryRow);
