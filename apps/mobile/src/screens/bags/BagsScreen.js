import { MAX_BAGS, MAX_ENTRIES, newBagRefusal } from '@bagwright/discs';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import BagNamePage from '../../components/bags/BagNamePage';
import BagRow from '../../components/bags/BagRow';
import {
  Button, EmptyState, ScreenFooter, ScreenScroll, Sheet, Text, layout,
} from '../../design-system';
import { selectBags, selectEntryCount } from '../../store/bags/bagSelectors';

export default function BagsScreen({ navigation }) {
  const bags = useSelector(selectBags);
  const total = useSelector(selectEntryCount);
  const [isNaming, setNaming] = useState(false);
  const refusal = newBagRefusal(bags.length);
  const close = () => setNaming(false);

  return (
    <>
      <ScreenScroll>
        {bags.length === 0 ? (
          <EmptyState
            icon="bag-handle-outline"
            title="No bags yet – create your first bag."
            message="Bags stay on this phone and work with no signal."
          />
        ) : (
          <Text variant="caption" tone="muted">
            {`${bags.length} of ${MAX_BAGS} bags · ${total} of ${MAX_ENTRIES} discs saved`}
          </Text>
        )}
        {bags.map((bag) => (
          <BagRow key={bag.id} bag={bag} onPress={() => navigation.navigate('BagDetail', { bagId: bag.id })} />
        ))}
      </ScreenScroll>
      <ScreenFooter style={layout.tight}>
        {refusal && <Text variant="caption" tone="muted" style={layout.centerText}>{refusal}</Text>}
        <Button icon="add" label="New bag" disabled={Boolean(refusal)} onPress={() => setNaming(true)} />
      </ScreenFooter>
      {isNaming && <Sheet onClose={close}><BagNamePage onClose={close} /></Sheet>}
    </>
  );
}
