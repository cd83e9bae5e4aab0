import { prepareSearch } from '@bagwright/discs';
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { selectSnapshot } from '../catalog/catalogSelectors';
import { snapshotDownloaded } from '../catalog/catalogSlice';
import { reportUsage } from '../settingsSlice';
import { runSearch } from './runSearch';
import { hasFilters, selectCriteria, selectSearchStatus } from './searchSelectors';
import { gapChosen, rangeChanged, textChanged } from './searchSlice';

const DEBOUNCE_MS = 300;
const INDEX_AFTER_MS = 500;
const comesInBursts = isAnyOf(textChanged, rangeChanged);

const queryOf = (state) => JSON.stringify(selectCriteria(state));

/** Middleware that searches whenever the query settles on something new. */
export default function createSearchListener() {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: (action, state, before) => (
      gapChosen.match(action) || queryOf(state) !== queryOf(before)
    ),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (comesInBursts(action)) await delay(DEBOUNCE_MS);
      dispatch(runSearch());
      const criteria = selectCriteria(getState());
      if (criteria.q || hasFilters(criteria)) dispatch(reportUsage('search'));
    },
  });

  startListening({
    actionCreator: snapshotDownloaded,
    effect(action, { dispatch, getState }) {
      if (selectSearchStatus(getState()) === 'unavailable') dispatch(runSearch());
    },
  });

  // After the first rows are drawn, and before the player has typed anything that needs it.
  startListening({
    predicate: (action, state, before) => selectSnapshot(state) !== selectSnapshot(before),
    async effect(action, { delay, getState }) {
      await delay(INDEX_AFTER_MS);
      prepareSearch(selectSnapshot(getState()));
    },
  });

  return middleware;
}
