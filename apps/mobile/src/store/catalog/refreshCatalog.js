import withDeadline from '../../services/withDeadline';
import { catalogChecked, selectSettings } from '../settingsSlice';
import { isSnapshot } from '../shapes';
import { selectRefresh, selectSnapshot } from './catalogSelectors';
import { refreshChanged, snapshotDownloaded } from './catalogSlice';

const DAY_MS = 24 * 60 * 60 * 1000;
const VERSION_DEADLINE_MS = 10_000;
const DOWNLOAD_DEADLINE_MS = 60_000;

function isDue(state) {
  const snapshot = selectSnapshot(state);
  if (!snapshot || state.search.serverVersion > snapshot.version) return true;
  const sinceCheck = Date.now() - Date.parse(selectSettings(state).catalogCheckedAt);
  // Negative when the clock went back, and NaN before the first check.
  return !(sinceCheck >= 0 && sinceCheck < DAY_MS);
}

async function downloadIfNewer(catalog, heldVersion = -Infinity) {
  const { version } = await withDeadline(VERSION_DEADLINE_MS, catalog.getVersion);
  if (version <= heldVersion) return null;
  const snapshot = await withDeadline(DOWNLOAD_DEADLINE_MS, catalog.getSnapshot);
  if (!isSnapshot(snapshot) || snapshot.version <= heldVersion) {
    throw new Error('The snapshot is empty, malformed or stale.');
  }
  // A frozen root keeps Immer from walking every mold.
  return Object.freeze({ ...snapshot, fetchedAt: new Date().toISOString() });
}

/** Checks for a newer catalog if a check is due. A failure is silent and keeps the old one. */
export default function refreshCatalog() {
  return async (dispatch, getState, { catalog, restored }) => {
    await restored;
    if (selectRefresh(getState()) === 'running' || !isDue(getState())) return;
    dispatch(refreshChanged('running'));
    try {
      const snapshot = await downloadIfNewer(catalog, selectSnapshot(getState())?.version);
      if (snapshot) {
        const isOvertaken = getState().search.serverVersion > snapshot.version;
        dispatch(snapshotDownloaded({ snapshot, isOvertaken }));
      }
      dispatch(catalogChecked(new Date().toISOString()));
      dispatch(refreshChanged('idle'));
    } catch {
      dispatch(refreshChanged('failed'));
    }
  };
}
