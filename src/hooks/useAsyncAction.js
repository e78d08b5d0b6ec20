import { useRef, useState } from 'react';
import { getErrorMessage } from '../translations';

/** Runs `action` once at a time, and exposes its progress and its failure in a parent's words. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    errorCode: error?.code,
    errorMessage: error && getErrorMessage(error.code),
  };
}
