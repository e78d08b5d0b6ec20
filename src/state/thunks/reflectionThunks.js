import { cleanText } from '../../domain';
import { isRejected, listReflectionSaves } from '../operations';
import { selectOperations } from '../selectors/queueSelectors';
import { selectReflection } from '../selectors/reflectionSelectors';
import { assertChildWritable, enqueueOperations } from './changeQueue';

const replaceText = (save, text) => ({
  updated: [{ ...save, payload: { ...save.payload, text } }],
});

function planSave(state, saves, { childId, weekStart, text, baseText }) {
  assertChildWritable(state, childId);
  const reflection = selectReflection(state, childId, weekStart);
  const currentText = reflection?.text ?? '';
  if (text === currentText) {
    return {};
  }
  const type = 'saveReflection';

  if (baseText !== currentText) {
    // Another member's text arrived during editing. baseVersion 0 keeps a retry from overwriting it.
    const conflictingSave = saves.find(
      save => isRejected(save) && save.payload.text === baseText,
    );
    const payload = { childId, weekStart, text, baseVersion: 0 };
    return conflictingSave
      ? replaceText(conflictingSave, text)
      : {
          added: [
            {
              type,
              payload,
              status: 'rejected',
              errorCode: 'reflection_conflict',
            },
          ],
        };
  }

  // A sent save cannot change: the server would ignore the new text as a replay.
  const unsentSave = saves.find(
    save => save.status === 'queued' && save.payload.text === baseText,
  );
  const payload = {
    childId,
    weekStart,
    text,
    baseVersion: reflection?.version ?? 0,
  };
  return unsentSave
    ? replaceText(unsentSave, text)
    : { added: [{ type, payload }] };
}

/** `baseText` is the text that the editor started from or last saved. */
export const saveReflection = ({ childId, weekStart, text, baseText }) =>
  enqueueOperations(state =>
    planSave(
      state,
      listReflectionSaves(selectOperations(state), { childId, weekStart }),
      {
        childId,
        weekStart,
        text: cleanText(text),
        baseText: cleanText(baseText),
      },
    ),
  );

/** Saves `combinedText` in place of both texts of a `selectReflectionConflict` result. */
export const resolveReflectionConflict = (
  { id, childId, weekStart, remoteText },
  combinedText,
) =>
  enqueueOperations(state => ({
    ...planSave(state, [], {
      childId,
      weekStart,
      text: cleanText(combinedText),
      baseText: remoteText,
    }),
    removed: selectOperations(state).filter(operation => operation.id === id),
  }));
