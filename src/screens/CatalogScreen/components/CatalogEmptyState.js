import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  LoadErrorState,
  Skeleton,
} from '../../../components';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { selectCatalogStatus } from '../../../state';
import { strings } from '../../../translations';

export function CatalogEmptyState({ search }) {
  const catalogStatus = useSelector(selectCatalogStatus);
  const columnCount = useColumnCount();
  if (catalogStatus === 'loading') {
    return <Skeleton height={204} rowCount={3} columnCount={columnCount} />;
  }
  if (catalogStatus === 'error') {
    return <LoadErrorState />;
  }

  const otherMatches = search.matchesInAnyEnvironment;
  const otherEnvironment = otherMatches[0]?.environment;
  return (
    <EmptyState
      illustration="noResults"
      title={strings.activities.noResultsTitle}
      message={strings.activities.noResultsMessage}
      actionLabel={strings.activities.clearFilters}
      onAction={search.clearFilters}
    >
      {otherEnvironment && (
        <Button
          variant="text"
          label={strings.activities.showOtherEnvironment(
            otherMatches.length,
            strings.children.environments[otherEnvironment],
          )}
          onPress={() => search.setEnvironment(otherEnvironment)}
        />
      )}
    </EmptyState>
  );
}
