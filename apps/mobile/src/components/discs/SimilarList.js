import { similarMolds } from '@bagwright/discs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Text, layout } from '../../design-system';
import { selectSnapshot } from '../../store/catalog/catalogSelectors';
import CatalogNeeded from '../app/CatalogNeeded';
import MoldRow from './MoldRow';

export default function SimilarList({ flight, excludeId, bagId, onAdd }) {
  const navigation = useNavigation();
  const snapshot = useSelector(selectSnapshot);
  // The screen opens first, and the list follows a frame later.
  const isOpen = useDeferredValue(true, false);
  const molds = useMemo(
    () => (isOpen && snapshot ? similarMolds(snapshot, flight, excludeId) : null),
    [isOpen, snapshot, flight, excludeId],
  );
  const open = useCallback(
    // A double tap opens one screen.
    (mold) => navigation.isFocused() && navigation.push('DiscDetail', { moldId: mold.id, bagId }),
    [navigation, bagId],
  );

  return (
    <View>
      <Text variant="heading" role="heading" style={layout.listItem}>Similar discs</Text>
      {!snapshot && <CatalogNeeded />}
      {molds?.length === 0 && <Text tone="muted">No catalog disc is within 1 speed of this one.</Text>}
      {molds?.map(({ id }) => <MoldRow key={id} moldId={id} onOpen={open} onAdd={onAdd} />)}
    </View>
  );
}
