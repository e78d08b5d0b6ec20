import { useSelector } from 'react-redux';
import {
  EmptyState,
  HistoryLoadingState,
  NoChildState,
} from '../../../components';
import { selectIsHistoryLoaded } from '../../../state';
import { strings } from '../../../translations';

export function JournalEmptyState({ child, search }) {
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);

  if (!child) {
    return <NoChildState />;
  }
  if (!isHistoryLoaded) {
    return <HistoryLoadingState />;
  }
  if (search.isFiltered) {
    return (
      <EmptyState
        illustration="noResults"
        title={strings.journal.noResultsTitle}
        message={strings.journal.noResultsMessage}
        actionLabel={strings.journal.clearFilters}
        onAction={search.clearFilters}
      />
    );
  }
  return child.isReadOnly ? (
    <EmptyState
      illustration="locked"
      title={strings.journal.readOnlyEmptyTitle}
      message={strings.journal.readOnlyEmptyMessage(child.name)}
    />
  ) : (
    <EmptyState
      illustration="emptyJournal"
      title={strings.journal.emptyTitle}
      message={strings.journal.emptyMessage(child.name)}
    />
  );
}
