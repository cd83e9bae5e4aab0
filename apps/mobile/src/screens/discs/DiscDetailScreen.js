import { fullNameOf } from '@bagwright/discs';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import CompareTray from '../../components/discs/CompareTray';
import DiscSummary from '../../components/discs/DiscSummary';
import PlasticsCard from '../../components/discs/PlasticsCard';
import SimilarList from '../../components/discs/SimilarList';
import AddToBagSheet from '../../components/entries/AddToBagSheet';
import { Button, EmptyState, Screen, ScreenScroll, layout } from '../../design-system';
import openStoreSearch from '../../services/storeLink';
import { selectMold } from '../../store/catalog/catalogSelectors';
import { selectComparedMolds, toggleCompared } from '../../store/compareSlice';
import { noticeShown } from '../../store/noticeSlice';
import { reportUsage } from '../../store/settingsSlice';

export default function DiscDetailScreen({ route }) {
  const { moldId, bagId, details } = route.params;
  const dispatch = useDispatch();
  const mold = useSelector((state) => selectMold(state, moldId));
  const isCompared = useSelector(selectComparedMolds).includes(mold);
  const [adding, setAdding] = useState(null);

  const buy = () => {
    dispatch(reportUsage('buy_tap'));
    openStoreSearch(fullNameOf(mold)).catch(() => dispatch(noticeShown("Couldn't open store.")));
  };

  return (
    <Screen>
      <BackHeader title="Disc" />
      {mold ? (
        <ScreenScroll>
          <DiscSummary disc={mold} />
          <View style={layout.wrap}>
            <Button label="Add to bag" style={layout.grow} onPress={() => setAdding(mold)} />
            <Button
              kind="soft"
              label="Compare"
              icon={isCompared ? 'checkmark' : undefined}
              aria-label={isCompared ? 'Remove from Compare' : undefined}
              onPress={() => dispatch(toggleCompared(moldId))}
            />
            <Button kind="soft" label="Buy" icon="open-outline" style={layout.grow} onPress={buy} />
          </View>
          <PlasticsCard mold={mold} />
          <SimilarList flight={mold} excludeId={moldId} bagId={bagId} onAdd={setAdding} />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          <EmptyState icon="disc-outline" title="This disc has left the catalog" />
        </ScreenScroll>
      )}
      <CompareTray />
      {adding && (
        <AddToBagSheet
          mold={adding}
          bagId={bagId}
          details={adding.id === moldId ? details : undefined}
          onClose={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}
