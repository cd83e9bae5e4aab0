import { MAX_QUERY_LENGTH, fullNameOf, searchCatalog } from '@bagwright/discs';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { Chip, ChipStrip } from '../../design-system';
import { selectMoldLookup, selectSnapshot } from '../../store/catalog/catalogSelectors';

export default function MoldSuggestions({ name, onPick }) {
  const snapshot = useSelector(selectSnapshot);
  const findMold = useSelector(selectMoldLookup);
  const q = useDeferredValue(name.trim().slice(0, MAX_QUERY_LENGTH));
  const molds = useMemo(
    () => (snapshot && q ? searchCatalog(snapshot, { q, limit: 5 }).molds : []),
    [snapshot, q],
  );
  if (molds.length === 0) return null;

  return (
    <ChipStrip>
      {molds.map(({ id }) => findMold(id)).map((mold) => (
        <Chip
          key={mold.id}
          icon="copy-outline"
          label={fullNameOf(mold)}
          aria-label={`Start from ${fullNameOf(mold)}`}
          onPress={() => onPick(mold)}
        />
      ))}
    </ChipStrip>
  );
}
