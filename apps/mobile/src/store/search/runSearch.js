import { PAGE_SIZE, detailsFromQuery, searchCatalog } from '@bagwright/discs';

import withDeadline from '../../services/withDeadline';
import { selectSnapshot } from '../catalog/catalogSelectors';
import refreshCatalog from '../catalog/refreshCatalog';
import { isSearchReply } from '../shapes';
import {
  hasFilters, selectCriteria, selectOffline, selectResults, selectSearchStatus,
} from './searchSelectors';
import { nothingAnswered, searchStarted, serverAnswered, snapshotAnswered } from './searchSlice';

const SEARCH_DEADLINE_MS = 3000;

// With no rows, the text is searched again on its own to learn whether the filters are to blame.
const textAloneAfter = (reply, criteria) => (
  reply.total === 0 && criteria.q && hasFilters(criteria) ? { q: criteria.q, limit: 1 } : null
);

const resultsOf = (criteria, reply, unfiltered, earlierIds = []) => ({
  criteria,
  version: reply.version,
  total: reply.total,
  moldIds: [...earlierIds, ...reply.molds.map((mold) => mold.id)],
  hiddenByFilters: unfiltered?.total ?? 0,
});

const askServer = (catalog, criteria, earlierIds) => (
  withDeadline(SEARCH_DEADLINE_MS, async (signal) => {
    const reply = await catalog.search({ ...criteria, offset: earlierIds.length }, signal);
    if (!isSearchReply(reply)) return null;
    const textAlone = textAloneAfter(reply, criteria);
    const unfiltered = textAlone && await catalog.search(textAlone, signal);
    return { reply, results: resultsOf(criteria, reply, unfiltered, earlierIds) };
  }).catch(() => null)
);

// Starts from the first row, since earlier pages may have come from another version.
function askSnapshot(snapshot, criteria, limit) {
  const reply = { ...searchCatalog(snapshot, { ...criteria, limit }), version: snapshot.version };
  const textAlone = textAloneAfter(reply, criteria);
  return resultsOf(criteria, reply, textAlone && searchCatalog(snapshot, textAlone));
}

const fetchPage = (criteria, earlier) => async (dispatch, getState, { catalog, restored }) => {
  dispatch(searchStarted());
  const { request } = getState().search;
  const isLatest = () => getState().search.request === request;
  const earlierIds = earlier?.moldIds ?? [];

  function showSnapshotRows(offline) {
    const limit = earlierIds.length + PAGE_SIZE;
    const results = askSnapshot(selectSnapshot(getState()), criteria, limit);
    dispatch(snapshotAnswered({ results, offline }));
  }

  // With a weak signal or an empty screen, the player shouldn't wait 3 s for rows the phone has.
  restored.then(() => {
    const state = getState();
    const isWaiting = isLatest() && selectSearchStatus(state) === 'loading';
    if (isWaiting && selectSnapshot(state) && (selectOffline(state) || !selectResults(state))) {
      showSnapshotRows(selectOffline(state));
    }
  });

  const answer = await askServer(catalog, criteria, earlierIds);
  if (!answer) await restored;
  if (!isLatest()) return;

  if (answer && earlier && earlier.version !== answer.reply.version) {
    // Pages of two versions could repeat or skip a mold.
    await dispatch(fetchPage(criteria));
  } else if (answer) {
    dispatch(serverAnswered(answer));
    dispatch(refreshCatalog());
  } else if (selectSnapshot(getState())) {
    showSnapshotRows(true);
  } else {
    dispatch(nothingAnswered({ results: earlier ?? null }));
  }
};

export const runSearch = () => (dispatch, getState) => (
  dispatch(fetchPage(selectCriteria(getState())))
);

/** The plastic and weight that the search text names for a mold ("star wraith 175g"). */
export const detailsFromSearch = (mold) => (dispatch, getState) => {
  const catalog = selectSnapshot(getState())
    ?? { molds: [mold], brands: [{ id: mold.brandId, name: mold.brand }], plastics: [] };
  return detailsFromQuery(catalog, selectCriteria(getState()).q, mold);
};

export const loadNextPage = () => (dispatch, getState) => {
  const results = selectResults(getState());
  if (selectSearchStatus(getState()) === 'done' && results?.moldIds.length < results?.total) {
    dispatch(fetchPage(results.criteria, results));
  }
};
