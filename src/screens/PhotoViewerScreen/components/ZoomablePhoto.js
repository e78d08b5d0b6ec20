import { useRef, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
} from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const MAX_SCALE = 4;
const BUTTON_SCALE = 2.5;

/** Zooms by pinch, double tap or button. A vertical swipe at the original size calls `onDismiss`. */
export function ZoomablePhoto({ uri, onDismiss }) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { resolution = windowSize } = useImageResolution({ uri });
  const zoomRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom() {
    zoomRef.current.setTransformState(
      { scale: isZoomed ? 1 : BUTTON_SCALE, translateX: 0, translateY: 0 },
      !isMotionReduced,
    );
    setIsZoomed(!isZoomed);
  }

  function handleSwipe(direction) {
    if (!isZoomed && (direction === 'up' || direction === 'down')) {
      onDismiss();
    }
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        onSwipe={handleSwipe}
        onGestureEnd={() => setIsZoomed(zoomRef.current?.getState().scale > 1)}
      >
        <Image
          accessible
          accessibilityIgnoresInvertColors
          aria-label={strings.photos.fullScreen}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode a local file at the view's size, and zoom into a blurred copy.
          resizeMethod="scale"
          style={fitContainer(resolution.width / resolution.height, windowSize)}
        />
      </ResumableZoom>
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={isZoomed ? strings.photos.zoomOut : strings.photos.zoomIn}
        onPress={toggleZoom}
        style={[
          styles.zoomButton,
          { right: insets.right, bottom: insets.bottom },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', margin: spacing.screen },
});
