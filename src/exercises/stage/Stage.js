import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

export const STAGE_WIDTH = 320;
export const STAGE_HEIGHT = 400;

const StageScaleContext = createContext(1);

/** Returns the points per stage unit of the enclosing `Stage`. */
export function useStageScale() {
  return useContext(StageScaleContext);
}

/**
 * Fills its parent and centers the largest 320 x 400 canvas that fits.
 * Children multiply by `useStageScale()`; a scale transform would blur native SVG views.
 */
export function Stage({ children }) {
  const [scale, setScale] = useState(0);

  const updateScale = ({ nativeEvent: { layout } }) =>
    setScale(
      Math.min(layout.width / STAGE_WIDTH, layout.height / STAGE_HEIGHT),
    );

  return (
    <View
      testID="stage-container"
      style={styles.container}
      onLayout={updateScale}
    >
      {scale > 0 && (
        <View
          testID="stage"
          style={[
            styles.canvas,
            { width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale },
          ]}
        >
          <StageScaleContext value={scale}>{children}</StageScaleContext>
        </View>
      )}
    </View>
  );
}

/** An SVG layer that covers the stage, in stage units. */
export function StageDrawing({ children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`}
      >
        {children}
      </Svg>
    </View>
  );
}

/** Covers the stage and sends its touches to `gesture`, from `usePointerTracking`. */
export function StageTouchArea({ gesture, children, ...viewProps }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...viewProps}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Absolute, so that the canvas size never feeds back into the measured container.
  canvas: { position: 'absolute' },
  drawing: { pointerEvents: 'none' },
});
