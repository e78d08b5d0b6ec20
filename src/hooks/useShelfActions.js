import {
  addToShelf,
  finishShelfItem,
  removeFromShelf,
  reorderShelf,
  undoShelfChange,
} from '../state';
import { strings } from '../translations';
import { useQueuedWrite } from './useQueuedWrite';

export function useShelfActions(childId) {
  const write = useQueuedWrite();
  return {
    addActivity: ({ id, title }) =>
      write(addToShelf(childId, id), { message: strings.shelf.added(title) }),
    finishActivity: ({ id, title }) =>
      write(finishShelfItem(childId, id), {
        message: strings.shelf.finished(title),
        createUndoThunk: undoShelfChange,
      }),
    removeActivity: ({ id, title }) =>
      write(removeFromShelf(childId, id), {
        message: strings.shelf.removed(title),
        createUndoThunk: undoShelfChange,
      }),
    reorderActivities: activityIds => write(reorderShelf(childId, activityIds)),
  };
}
