import { useDispatch, useSelector } from 'react-redux';

import BackHeader from '../../components/app/BackHeader';
import CompareTable from '../../components/discs/CompareTable';
import { Button, EmptyState, Screen, ScreenScroll } from '../../design-system';
import { selectComparedMolds, toggleCompared } from '../../store/compareSlice';

export default function CompareScreen({ navigation }) {
  const dispatch = useDispatch();
  const molds = useSelector(selectComparedMolds);

  return (
    <Screen>
      <BackHeader title="Compare" />
      <ScreenScroll contentContainerStyle={null}>
        {molds.length > 0 ? (
          <CompareTable molds={molds} onRemove={(mold) => dispatch(toggleCompared(mold.id))} />
        ) : (
          <EmptyState
            icon="git-compare-outline"
            title="Nothing to compare"
            message="Open a disc and tap Compare to put it here."
          >
            <Button label="Go back" onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
