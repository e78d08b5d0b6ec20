import { useSelector } from 'react-redux';
import {
  AppText,
  Card,
  CopyButton,
  DraftHeader,
  EmptyState,
  HistoryLoadingState,
  Screen,
  SectionHeader,
} from '../../../components';
import { getObservationDraftKey } from '../../../domain';
import { selectIsHistoryLoaded } from '../../../state';
import { strings } from '../../../translations';

/** Offers the text of an unfinished edit whose observation has been deleted since. */
export function OrphanedDraft({ observationId, draft }) {
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  return (
    <Screen
      header={
        <DraftHeader
          draftKey={getObservationDraftKey(observationId)}
          draftStatus={draft ? 'stored' : 'none'}
        />
      }
    >
      {isHistoryLoaded ? (
        <EmptyState
          illustration="deleted"
          title={strings.journal.deletedTitle}
          message={strings.journal.deletedMessage}
        />
      ) : (
        <HistoryLoadingState />
      )}
      {draft && (
        <>
          <SectionHeader title={strings.drafts.orphanedTitle} />
          <Card>
            <AppText selectable>{draft.note}</AppText>
            <CopyButton text={draft.note} />
          </Card>
        </>
      )}
    </Screen>
  );
}
