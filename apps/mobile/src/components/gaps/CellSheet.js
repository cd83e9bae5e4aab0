import { countOf, labelOf } from '@bagwright/discs';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Sheet, SheetPage, spacing } from '../../design-system';
import { selectBags } from '../../store/bags/bagSelectors';
import EntryRow from '../bags/EntryRow';

const styles = StyleSheet.create({ list: { padding: spacing.xs } });

export default function CellSheet({ cell, namesBags, onOpen, onClose }) {
  const bags = useSelector(selectBags);
  const bagOf = (disc) => `In ${bags.find((bag) => bag.id === disc.bagId).name}`;

  return (
    <Sheet onClose={onClose}>
      <SheetPage
        title={`${labelOf(cell.stability)}, speed ${cell.band.label}`}
        subtitle={countOf(cell.discs.length, 'disc')}
        scrolls={false}
      >
        <FlatList
          data={cell.discs}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <EntryRow disc={item} note={namesBags && bagOf(item)} onPress={() => onOpen(item)} />
          )}
        />
      </SheetPage>
    </Sheet>
  );
}
