import { useSelector } from 'react-redux';
import { useAddChild } from '../../hooks/useAddChild';
import {
  selectFamily,
  selectIsOffline,
  selectSyncErrorCode,
} from '../../state';
import { strings } from '../../translations';
import { EmptyState } from '../status/EmptyState';
import { LoadErrorState } from '../status/LoadErrorState';
import { Skeleton } from '../status/Skeleton';

/** The content of a per-child screen while no child is selected: loading, failed, or none added yet. */
export function NoChildState() {
  const family = useSelector(selectFamily);
  const isOffline = useSelector(selectIsOffline);
  const syncErrorCode = useSelector(selectSyncErrorCode);
  const addChild = useAddChild();

  if (!family) {
    return isOffline || syncErrorCode ? (
      <LoadErrorState />
    ) : (
      <Skeleton height={140} rowCount={3} />
    );
  }
  return (
    <EmptyState
      illustration="newChild"
      title={strings.children.noneTitle}
      message={strings.children.noneMessage}
      actionLabel={strings.children.add}
      onAction={addChild}
    />
  );
}
