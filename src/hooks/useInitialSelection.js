import { useState } from 'react';
import { useStore } from 'react-redux';

/** Returns what `selector` gave on mount, so another member's change cannot empty an open form. */
export function useInitialSelection(selector) {
  const store = useStore();
  const [selection] = useState(() => selector(store.getState()));
  return selection;
}
