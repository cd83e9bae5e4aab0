import { countOf } from '@bagwright/discs';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionRow, Button, Card, EmptyState, Spinner } from '../../design-system';
import { hasFilters, selectCriteria, selectSearchStatus } from '../../store/search/searchSelectors';
import { filtersCleared } from '../../store/search/searchSlice';
import CatalogNeeded from '../app/CatalogNeeded';

function NoResults({ results: { criteria, hiddenByFilters } }) {
  const dispatch = useDispatch();
  if (!criteria.q && !hasFilters(criteria)) {
    return <EmptyState icon="disc-outline" title="The catalog is empty" message="Try again later." />;
  }
  if (criteria.q && hiddenByFilters === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No discs match “${criteria.q}”`}
        message="Check the spelling, or try the mold’s name alone."
      />
    );
  }
  const title = hiddenByFilters > 0
    ? `Your filters hide ${countOf(hiddenByFilters, 'disc')} matching “${criteria.q}”`
    : 'No discs match these filters';
  return (
    <EmptyState icon="options-outline" title={title}>
      <Button label="Clear filters" onPress={() => dispatch(filtersCleared())} />
    </EmptyState>
  );
}

/** What follows the last row: more to load, why there are none, and a way to a custom disc. */
export default function ResultsEnd({ results }) {
  const navigation = useNavigation();
  const unavailable = useSelector((state) => selectSearchStatus(state) === 'unavailable');
  const name = useSelector((state) => (results?.criteria ?? selectCriteria(state)).q);

  if (!unavailable && (!results || results.moldIds.length < results.total)) {
    return <Spinner label="Loading discs" />;
  }
  return (
    <>
      {unavailable && <CatalogNeeded />}
      {results?.total === 0 && <NoResults results={results} />}
      {name !== '' && (
        <Card>
          <ActionRow
            icon="create-outline"
            label={`Add “${name}” as a custom disc`}
            endIcon="chevron-forward"
            onPress={() => navigation.navigate('CustomDisc', { name })}
          />
        </Card>
      )}
    </>
  );
}
