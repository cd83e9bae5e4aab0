import { useDispatch, useSelector } from 'react-redux';

import { Button, EmptyState, Spinner } from '../../design-system';
import { selectRefresh } from '../../store/catalog/catalogSelectors';
import refreshCatalog from '../../store/catalog/refreshCatalog';

/** Takes the place of anything that needs the snapshot before there is one. */
export default function CatalogNeeded() {
  const dispatch = useDispatch();
  if (useSelector(selectRefresh) !== 'failed') return <Spinner label="Downloading the catalog" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Catalog needs a connection for first download"
      message="Your bags and custom discs work without it."
    >
      <Button label="Retry" onPress={() => dispatch(refreshCatalog())} />
    </EmptyState>
  );
}
