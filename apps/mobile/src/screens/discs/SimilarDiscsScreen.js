import { useState } from 'react';
import { useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import DiscSummary from '../../components/discs/DiscSummary';
import SimilarList from '../../components/discs/SimilarList';
import AddToBagSheet from '../../components/entries/AddToBagSheet';
import { Screen, ScreenScroll } from '../../design-system';
import { selectDisc } from '../../store/bags/bagSelectors';

export default function SimilarDiscsScreen({ route }) {
  const disc = useSelector((state) => selectDisc(state, route.params.entryId));
  const [adding, setAdding] = useState(null);

  return (
    <Screen>
      <BackHeader title="Find a replacement" />
      <ScreenScroll>
        <DiscSummary disc={disc} />
        <SimilarList flight={disc} excludeId={disc.moldId} bagId={disc.bagId} onAdd={setAdding} />
      </ScreenScroll>
      {adding && <AddToBagSheet mold={adding} bagId={disc.bagId} onClose={() => setAdding(null)} />}
    </Screen>
  );
}
