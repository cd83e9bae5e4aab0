import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import refreshCatalog from '../store/catalog/refreshCatalog';
import { retryWrite } from '../store/persistence/storageStatusSlice';

/** Keeps the catalog fresh, and gives a failed save another try before the app can be closed. */
export default function useBackgroundWork() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(refreshCatalog());
    const subscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? refreshCatalog() : retryWrite());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
