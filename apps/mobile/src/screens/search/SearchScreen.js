import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import CompareTray from '../../components/discs/CompareTray';
import AddToBagSheet from '../../components/entries/AddToBagSheet';
import BrandSheet from '../../components/search/BrandSheet';
import FlightSheet from '../../components/search/FlightSheet';
import ResultList from '../../components/search/ResultList';
import SearchInput from '../../components/search/SearchInput';
import { Banner, layout, spacing } from '../../design-system';
import { detailsFromSearch, runSearch } from '../../store/search/runSearch';
import { selectOffline } from '../../store/search/searchSelectors';

const styles = StyleSheet.create({ top: { paddingBottom: spacing.sm, gap: spacing.sm } });

export default function SearchScreen({ navigation }) {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const [sheet, setSheet] = useState({});

  useEffect(() => {
    dispatch(runSearch());
  }, [dispatch]);

  const closeSheet = () => setSheet({});
  const openSheet = useCallback((next) => {
    Keyboard.dismiss();
    setSheet({ ...next, details: next.mold && dispatch(detailsFromSearch(next.mold)) });
  }, [dispatch]);
  const openMold = useCallback((mold) => {
    Keyboard.dismiss();
    navigation.navigate('DiscDetail', { moldId: mold.id, details: dispatch(detailsFromSearch(mold)) });
  }, [dispatch, navigation]);

  return (
    <>
      <View style={[layout.page, styles.top]}>
        <SearchInput />
        {offline && <Banner icon="cloud-offline-outline" message="Offline – searching saved catalog" />}
      </View>
      <ResultList onOpen={openMold} onOpenSheet={openSheet} />
      <CompareTray />
      {sheet.brands && <BrandSheet onClose={closeSheet} />}
      {sheet.flight && <FlightSheet onClose={closeSheet} />}
      {sheet.mold && (
        <AddToBagSheet mold={sheet.mold} details={sheet.details} onClose={closeSheet} />
      )}
    </>
  );
}
