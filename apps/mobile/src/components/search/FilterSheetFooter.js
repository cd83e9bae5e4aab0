import { countOf } from '@bagwright/discs';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, layout } from '../../design-system';
import { selectResults } from '../../store/search/searchSelectors';
import { filtersChanged } from '../../store/search/searchSlice';

export default function FilterSheetFooter({ cleared, onDone }) {
  const dispatch = useDispatch();
  const results = useSelector(selectResults);
  const discs = results ? countOf(results.total, 'disc') : 'discs';
  return (
    <View style={layout.columns}>
      <Button kind="soft" label="Reset" onPress={() => dispatch(filtersChanged(cleared))} />
      <Button label={`Show ${discs}`} style={layout.fill} onPress={onDone} />
    </View>
  );
}
