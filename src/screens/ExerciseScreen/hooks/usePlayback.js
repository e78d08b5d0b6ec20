import { useCallback, useState } from 'react';

/** Tracks the current part. `attemptId` changes whenever the engine has to remount. */
export function usePlayback(partCount) {
  const [{ partIndex, attemptId }, setAttempt] = useState({
    partIndex: 0,
    attemptId: 0,
  });
  // An id instead of a flag, so a late call from an unmounted engine has no effect.
  const [completedAttemptId, setCompletedAttemptId] = useState(null);

  const hasNextPart = partIndex < partCount - 1;
  const isPartComplete = completedAttemptId === attemptId;
  const isFinished = isPartComplete && !hasNextPart;

  const completePart = useCallback(
    () => setCompletedAttemptId(attemptId),
    [attemptId],
  );
  const startPart = index =>
    setAttempt({ partIndex: index, attemptId: attemptId + 1 });

  return {
    partIndex,
    attemptId,
    hasNextPart,
    isPartComplete,
    isFinished,
    completePart,
    startPart,
    startNextPart: () => startPart(partIndex + 1),
    startAgain: () => startPart(isFinished ? 0 : partIndex),
  };
}
