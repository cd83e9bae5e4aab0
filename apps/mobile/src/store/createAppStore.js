import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { FLUSH, PERSIST, REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import inventory from './bags/inventorySlice';
import catalogReducer, { snapshotDownloaded } from './catalog/catalogSlice';
import compare from './compareSlice';
import notice from './noticeSlice';
import createBagStorage from './persistence/bagStorage';
import createSnapshotStorage from './persistence/snapshotStorage';
import storageStatus from './persistence/storageStatusSlice';
import createSearchListener from './search/searchListener';
import search from './search/searchSlice';
import settings from './settingsSlice';

// Each storage below owns its format, so redux-persist hands it objects rather than text.
const persisted = (config, reducer) => persistReducer(
  { keyPrefix: '', serialize: false, deserialize: false, ...config },
  reducer,
);

const largePaths = ['catalog.snapshot', 'search.seen'];

export default function createAppStore({ catalog, storage }) {
  let store;
  let markRestored;
  const restored = new Promise((resolve) => { markRestored = resolve; });
  const bagStorage = createBagStorage(storage, (action) => store.dispatch(action));

  store = configureStore({
    reducer: {
      // With a timeout, redux-persist would give up on a slow read and write empty bags over it.
      saved: persisted(
        { key: 'bags', storage: bagStorage, timeout: 0 },
        combineReducers({ inventory, settings }),
      ),
      catalog: persisted(
        { key: 'snapshot', storage: createSnapshotStorage(storage), whitelist: ['snapshot'] },
        catalogReducer,
      ),
      search,
      compare,
      notice,
      storageStatus,
    },
    middleware: (defaults) => defaults({
      thunk: { extraArgument: { catalog, bagStorage, restored } },
      immutableCheck: { ignoredPaths: largePaths },
      serializableCheck: {
        ignoredPaths: largePaths,
        ignoredActions: [FLUSH, PERSIST, REHYDRATE, snapshotDownloaded.type],
      },
    }).prepend(createSearchListener()),
  });

  const persistor = persistStore(store, null, markRestored);

  // redux-persist writes on a timer, which a phone may never run if the app closes after Save.
  let flushed = store.getState().saved;
  store.subscribe(() => {
    const { saved } = store.getState();
    if (shallowEqual(saved, flushed)) return;
    flushed = saved;
    persistor.flush();
  });

  return store;
}
