import { MAX_QUERY_LENGTH } from '@bagwright/discs';
import { useDispatch, useSelector } from 'react-redux';

import { SearchBox } from '../../design-system';
import { selectSearchText } from '../../store/search/searchSelectors';
import { textChanged } from '../../store/search/searchSlice';

// On its own, so that a keystroke draws nothing else again.
export default function SearchInput() {
  const dispatch = useDispatch();
  return (
    <SearchBox
      label="Search molds or brands"
      maxLength={MAX_QUERY_LENGTH}
      value={useSelector(selectSearchText)}
      onChangeText={(text) => dispatch(textChanged(text))}
    />
  );
}
