import { isSnapshot } from '../shapes';

// Android writes a value past about 2 MB and then fails to read it back.
const MAX_BYTES = 2_000_000;

/** The storage that redux-persist sees for the snapshot. Anything lost here is downloaded again. */
export default function createSnapshotStorage(storage) {
  let handled = null;

  return {
    async getItem(key) {
      const snapshot = await storage.getItem(key).then(JSON.parse).catch(() => null);
      if (!isSnapshot(snapshot)) return undefined;
      // A frozen root keeps Immer from walking every mold.
      handled = Object.freeze(snapshot);
      return { snapshot };
    },
    async setItem(key, { snapshot }) {
      if (!snapshot || snapshot === handled) return;
      handled = snapshot;
      const text = JSON.stringify(snapshot);
      if (new TextEncoder().encode(text).length > MAX_BYTES) return;
      await storage.setItem(key, text).catch(() => {});
    },
  };
}
