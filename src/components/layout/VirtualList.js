import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// FlashList mounts rows for twice its draw distance beyond the viewport.
const INITIAL_DRAW_DISTANCE = 50;
const SCROLLING_DRAW_DISTANCE = 250;
// By default it fills the viewport two rows at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

/**
 * A FlashList that mounts little more than the visible rows until it is first scrolled,
 * so that its screen opens sooner.
 */
export function VirtualList(listProps) {
  const [hasScrolled, setHasScrolled] = useState(false);
  // At the top of a list, FlashList also mounts rows for the header's height beyond the viewport.
  const initialDrawDistance = listProps.ListHeaderComponent
    ? 0
    : INITIAL_DRAW_DISTANCE;
  return (
    <FlashList
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : initialDrawDistance}
      onScroll={() => setHasScrolled(true)}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
