import { useDispatch } from 'react-redux';

import { Button, ChipChoice, Field, SheetPage } from '../../design-system';
import { bagSorted } from '../../store/bags/inventorySlice';

export const SORT_NAMES = {
  speed: 'Speed',
  name: 'Name',
  brand: 'Brand',
  stability: 'Stability',
  added: 'Date added',
  manual: 'Manual',
};

const SORTS = Object.entries(SORT_NAMES).map(([id, name]) => ({ id, name }));
const DIRECTIONS = [{ id: false, name: 'Ascending' }, { id: true, name: 'Descending' }];

export default function SortPage({ bag: { id, sort }, onClose }) {
  const dispatch = useDispatch();
  const change = (changes) => dispatch(bagSorted({ id, sort: { ...sort, ...changes } }));

  return (
    <SheetPage title="Sort by" footer={<Button label="Done" onPress={onClose} />}>
      <ChipChoice label="Sort by" options={SORTS} value={sort.key} onChange={(key) => change({ key })} />
      <Field label="Direction">
        <ChipChoice
          label="Direction"
          options={DIRECTIONS}
          disabled={sort.key === 'manual'}
          value={sort.descending}
          onChange={(descending) => change({ descending })}
        />
      </Field>
    </SheetPage>
  );
}
