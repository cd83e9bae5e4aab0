import { shallowEqual } from 'react-redux';

import { decodeBags, encodeBags } from './bagFormat';
import { readProblemChanged, writeFailed, writeSucceeded } from './storageStatusSlice';

const KEY = 'bags';
const PATIENCE_MS = 5000;

/**
 * The storage that redux-persist sees for bags. redux-persist answers any failed read by writing
 * empty state, so `getItem` never fails: it stays pending until the bags are read or set aside.
 */
export default function createBagStorage(storage, dispatch) {
  let finishReading;
  let unopenedText;
  let latest;
  let written;
  let writes = Promise.resolve();

  const report = (problem) => dispatch(readProblemChanged(problem));

  async function read() {
    const timer = setTimeout(() => report('slow'), PATIENCE_MS);
    try {
      const text = await storage.getItem(KEY);
      const { saved, problem } = text === null ? {} : decodeBags(text);
      if (problem) {
        unopenedText = text;
        report(problem);
      } else {
        finishReading(saved);
      }
    } catch {
      report('unreadable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function setAside() {
    try {
      await storage.setItem(`${KEY}.set-aside.${new Date().toISOString()}`, unopenedText);
      finishReading(undefined);
    } catch {
      report('notSetAside');
    }
  }

  async function writeLatest() {
    const saved = latest;
    if (shallowEqual(saved, written)) return;
    const timer = setTimeout(() => dispatch(writeFailed()), PATIENCE_MS);
    try {
      await storage.setItem(KEY, encodeBags(saved));
      written = saved;
      dispatch(writeSucceeded());
    } catch {
      dispatch(writeFailed());
    } finally {
      clearTimeout(timer);
    }
  }

  // One at a time, so that an older write can't land after a newer one.
  function write() {
    writes = writes.then(writeLatest);
    return writes;
  }

  return {
    read,
    write,
    setAside,
    async getItem() {
      written = await new Promise((resolve) => {
        finishReading = resolve;
        read();
      });
      return written;
    },
    setItem(key, { inventory, settings }) {
      latest = { inventory, settings };
      return write();
    },
  };
}
