import { shallowEqual } from 'react-redux';

import { DEFAULT_SETTINGS } from '../settingsSlice';
import { decodeBags, encodeBags } from './bagFormat';
import { readProblemChanged, writeFailed, writeSucceeded } from './storageStatusSlice';

const STORAGE_KEY = 'bags';
const STORAGE_TIMEOUT_MS = 5000;

// The undecodable data may contain an opt-out, so a reset must not enable usage events.
const SETTINGS_AFTER_RESET = { ...DEFAULT_SETTINGS, usageStatsEnabled: false };

/**
 * Creates the redux-persist storage adapter for bags. redux-persist writes empty state after a
 * rejected read, so `getItem` stays pending until `readBags` or `backUpAndResetBags` succeeds.
 */
export default function createBagStorage(storage, dispatch) {
  let resolveRead;
  let undecodableText;
  let latestState;
  let persistedState;
  let writeQueue = Promise.resolve();

  const reportProblem = (problem) => dispatch(readProblemChanged(problem));

  async function readBags() {
    const timer = setTimeout(() => reportProblem('slow'), STORAGE_TIMEOUT_MS);
    try {
      const text = await storage.getItem(STORAGE_KEY);
      const { saved, problem } = text === null ? {} : decodeBags(text);
      if (problem) {
        undecodableText = text;
        reportProblem(problem);
      } else {
        resolveRead(saved);
      }
    } catch {
      reportProblem('unreadable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function backUpAndResetBags() {
    try {
      await storage.setItem(`${STORAGE_KEY}.backup.${new Date().toISOString()}`, undecodableText);
      resolveRead({ settings: SETTINGS_AFTER_RESET });
    } catch {
      reportProblem('backupFailed');
    }
  }

  async function writeLatestState() {
    const state = latestState;
    if (shallowEqual(state, persistedState)) return;
    const timer = setTimeout(() => dispatch(writeFailed()), STORAGE_TIMEOUT_MS);
    try {
      await storage.setItem(STORAGE_KEY, encodeBags(state));
      persistedState = state;
      dispatch(writeSucceeded());
    } catch {
      dispatch(writeFailed());
    } finally {
      clearTimeout(timer);
    }
  }

  // Writes are serialized, so that an older write cannot complete after a newer one.
  function enqueueWrite() {
    writeQueue = writeQueue.then(writeLatestState);
    return writeQueue;
  }

  return {
    readBags,
    enqueueWrite,
    backUpAndResetBags,
    async getItem() {
      persistedState = await new Promise((resolve) => {
        resolveRead = resolve;
        readBags();
      });
      return persistedState;
    },
    setItem(key, { inventory, settings }) {
      latestState = { inventory, settings };
      return enqueueWrite();
    },
  };
}
