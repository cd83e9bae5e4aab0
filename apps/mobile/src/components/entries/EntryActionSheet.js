import { countOf } from '@bagwright/discs';
import { useDispatch, useSelector } from 'react-redux';

import { ActionRow, Button, ConfirmPage, Sheet, SheetPage, Text } from '../../design-system';
import { selectBag, selectBags, selectDiscs } from '../../store/bags/bagSelectors';
import { entryDeleted, entryMoved } from '../../store/bags/inventorySlice';
import { noticeShown } from '../../store/noticeSlice';

function MovePage({ disc, onClose }) {
  const dispatch = useDispatch();
  const discs = useSelector(selectDiscs);
  const otherBags = useSelector(selectBags).filter((bag) => bag.id !== disc.bagId);

  const moveTo = (bag) => {
    dispatch(entryMoved({ id: disc.id, bagId: bag.id }));
    dispatch(noticeShown(`Moved ${disc.name} to ${bag.name}`));
    onClose();
  };

  return (
    <SheetPage
      title={`Move ${disc.name}`}
      footer={<Button kind="soft" label={otherBags.length > 0 ? 'Cancel' : 'OK'} onPress={onClose} />}
    >
      {otherBags.length === 0 && (
        <Text tone="muted">You have only one bag. Create another in Bags to move discs to it.</Text>
      )}
      {otherBags.map((bag) => (
        <ActionRow
          key={bag.id}
          icon="bag-handle-outline"
          label={bag.name}
          aria-label={`Move to ${bag.name}`}
          description={countOf(discs.filter(({ bagId }) => bagId === bag.id).length, 'disc')}
          onPress={() => moveTo(bag)}
        />
      ))}
    </SheetPage>
  );
}

function DeletePage({ disc, onClose }) {
  const dispatch = useDispatch();
  const bag = useSelector((state) => selectBag(state, disc.bagId));
  return (
    <ConfirmPage
      title={`Delete ${disc.name}?`}
      message={`This takes it out of ${bag.name} and can’t be undone.`}
      confirmLabel="Delete disc"
      onCancel={onClose}
      onConfirm={() => {
        dispatch(entryDeleted(disc.id));
        dispatch(noticeShown(`Deleted ${disc.name}`));
        onClose();
      }}
    />
  );
}

/** `action` is "move" or "delete". */
export default function EntryActionSheet({ action, ...props }) {
  return (
    <Sheet onClose={props.onClose}>
      {action === 'move' ? <MovePage {...props} /> : <DeletePage {...props} />}
    </Sheet>
  );
}
