import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button, ConfirmPage, Screen, Sheet } from '../../design-system';
import {
  resetBags, retryRead, selectStorageStatus,
} from '../../store/persistence/storageStatusSlice';
import ProblemPage from './ProblemPage';

const PROBLEMS = {
  slow: {
    title: 'Your bags are taking a while to open',
    message: 'Nothing has been changed. Keep waiting, or try again.',
  },
  unreadable: {
    title: 'Couldn’t read your bags',
    message: 'Nothing has been changed. Try again, and restart the phone if this keeps happening.',
  },
  newer: {
    title: 'Your bags need a newer Bagwright',
    message: 'They were saved by a later version and are untouched. Update the app to open them.',
  },
  migration: {
    title: 'Couldn’t update your bags for this version',
    message: 'They are untouched. Try again, or check for an app update.',
    canStartAfresh: true,
  },
  damaged: {
    title: 'Your saved bags are damaged',
    message: 'Bagwright can’t open them. If you start afresh, a copy is kept on this phone.',
    canStartAfresh: true,
  },
  backupFailed: {
    title: 'Couldn’t keep a copy of your bags',
    message: 'Nothing has been changed. Free some space on the phone and try again.',
    canStartAfresh: true,
  },
};

/** Shows the app only once the stored bags are open, so that nothing can be saved over them. */
export default function StorageGate({ children }) {
  const dispatch = useDispatch();
  const { opened, readProblem } = useSelector(selectStorageStatus);
  const [confirming, setConfirming] = useState(false);
  if (opened) return children;
  if (!readProblem) return <Screen />;

  const { title, message, canStartAfresh } = PROBLEMS[readProblem];
  const close = () => setConfirming(false);
  return (
    <>
      <ProblemPage title={title} message={message}>
        <Button label="Retry" onPress={() => dispatch(retryRead())} />
        {canStartAfresh && (
          <Button kind="soft" label="Start afresh" onPress={() => setConfirming(true)} />
        )}
      </ProblemPage>
      {confirming && (
        <Sheet onClose={close}>
          <ConfirmPage
            title="Start with no bags?"
            message="A copy of the old data stays on this phone, but the app will no longer show it. Usage statistics will be off; you can change that in About."
            confirmLabel="Keep a copy and start afresh"
            onCancel={close}
            onConfirm={() => {
              close();
              dispatch(resetBags());
            }}
          />
        </Sheet>
      )}
    </>
  );
}
