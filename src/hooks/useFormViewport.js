import { createContext, useMemo, useRef, useState } from 'react';
import { spacing } from '../theme';

const TOP_MARGIN = spacing.xs;
// Also shows the start of what follows the field, such as an error shared by a row of fields.
const BOTTOM_MARGIN = spacing.xxl;

/** The `viewport` of `useFormViewport`. Null outside a form and before its first layout. */
export const FormViewportContext = createContext(null);

const measureView = (view, ancestor) =>
  new Promise(resolve =>
    view.measureLayout(ancestor, (_x, y, _width, height) =>
      resolve({ y, height }),
    ),
  );

/** Returns the offset nearest to `scrollOffset` that shows `field`, or only its `input` when the field is too tall. */
export function getRevealOffset({
  field,
  input,
  scrollOffset,
  viewportHeight,
}) {
  if (field.height + TOP_MARGIN > viewportHeight) {
    return input.y - TOP_MARGIN;
  }
  const minOffset = field.y + field.height + BOTTOM_MARGIN - viewportHeight;
  return Math.min(Math.max(scrollOffset, minOffset), field.y - TOP_MARGIN);
}

/**
 * Tracks the visible part of a form's ScrollView, which takes `scrollProps`. KeyboardAvoidingView
 * only shrinks that view; on iOS nothing then scrolls the focused field back into it.
 */
export function useFormViewport() {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const viewport = useMemo(() => {
    async function revealField(fieldView, inputView) {
      const contentView = scrollViewRef.current.getInnerViewRef();
      const [field, input] = await Promise.all([
        measureView(fieldView, contentView),
        measureView(inputView, contentView),
      ]);
      scrollViewRef.current?.scrollTo({
        y: getRevealOffset({
          field,
          input,
          scrollOffset: scrollOffsetRef.current,
          viewportHeight,
        }),
        animated: false,
      });
    }
    return viewportHeight > 0
      ? { maxFieldHeight: viewportHeight - 2 * TOP_MARGIN, revealField }
      : null;
  }, [viewportHeight]);

  const scrollProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return { viewport, scrollProps };
}
