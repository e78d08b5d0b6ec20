import { useState } from 'react';

/** Returns true from the first render in which `condition` is true. */
export function useHasEverBeenTrue(condition) {
  const [hasBeenTrue, setHasBeenTrue] = useState(condition);
  if (condition && !hasBeenTrue) {
    setHasBeenTrue(true);
  }
  return hasBeenTrue;
}
