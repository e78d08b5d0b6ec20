import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
} from '../../components';
import { selectPendingCount } from '../../state';
import { strings } from '../../translations';
import { useFamilyExport } from './hooks/useFamilyExport';

const ILLUSTRATIONS = {
  idle: 'export',
  preparing: 'export',
  ready: 'allSaved',
  failed: 'error',
};

export function ExportScreen() {
  const { stage, job, action } = useFamilyExport();
  const pendingCount = useSelector(selectPendingCount);

  const footer = (
    <>
      {action.errorMessage && (
        <Notice tone="danger" message={action.errorMessage} />
      )}
      {stage === 'preparing' && (
        <ProgressBar
          label={strings.familyExport.progress}
          progress={job.progress}
        />
      )}
      <Button
        icon={stage === 'ready' ? 'download-outline' : undefined}
        label={
          stage === 'ready'
            ? strings.familyExport.open
            : strings.familyExport.start
        }
        isLoading={action.isRunning || stage === 'preparing'}
        onPress={action.run}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <EmptyState
        illustration={ILLUSTRATIONS[stage]}
        {...strings.familyExport.stages[stage]}
      />
      {job?.isUnreachable && (
        <Notice
          icon="cloud-offline-outline"
          message={strings.familyExport.reconnecting}
        />
      )}
      {pendingCount > 0 && (
        <Notice message={strings.familyExport.unsentChanges} />
      )}
      <ListGroup>
        <ListRow icon="book-outline" {...strings.familyExport.journal} />
        <ListRow icon="images-outline" {...strings.familyExport.photos} />
        <ListRow icon="document-text-outline" {...strings.familyExport.data} />
      </ListGroup>
    </Screen>
  );
}
