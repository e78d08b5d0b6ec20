import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { EMPTY_PATH } from '../../geometry';
import {
  AccessibleRegion,
  DerivedPath,
  MovingDrawing,
  STAGE_HEIGHT,
  STAGE_WIDTH,
  StageDrawing,
  StageTouchArea,
  TouchMarker,
  useCompletion,
  usePointerTracking,
  useStageScale,
} from '../../stage';
import {
  createPasses,
  isWipeComplete,
  wipePoint,
  wipeSegment,
} from './wipeState';

const STAGE_BOUNDS = { x: 0, y: 0, width: STAGE_WIDTH, height: STAGE_HEIGHT };
const TOOL_RETURN_TIMING = { duration: 450 };

/** Draws every cell that has had fewer than `layer.removedAtPass` passes. */
function CoatLayer({ layer, cells, passes }) {
  const { removedAtPass, createCellPath, pathProps } = layer;
  const cellPaths = useMemo(
    () => cells.map(createCellPath),
    [cells, createCellPath],
  );
  const pathData = useDerivedValue(() => {
    const passCounts = passes.value;
    return (
      EMPTY_PATH +
      cellPaths.filter((_, index) => passCounts[index] < removedAtPass).join('')
    );
  });
  return <DerivedPath pathData={pathData} {...pathProps} />;
}

/** Plays a part `{ label, surface, material }`. The tool follows a finger anywhere on the stage. */
export function WipeEngine({ part, onComplete }) {
  const { surface } = part;
  const { Background, Tool, coatOutline, coatLayers, toolRestPoint } =
    part.material;
  const scale = useStageScale();
  const passes = useSharedValue(createPasses(surface));
  const toolPoint = useSharedValue(toolRestPoint);
  const pointerPoint = useSharedValue(null);
  const lastTapPoint = useSharedValue(null);
  const isComplete = useDerivedValue(() =>
    isWipeComplete(surface, passes.value),
  );
  const completion = useCompletion(isComplete, onComplete);

  const marker = useDerivedValue(() => ({
    ...toolRestPoint,
    isVisible: pointerPoint.value === null,
  }));
  const coatStyle = useAnimatedStyle(() => ({ opacity: 1 - completion.value }));
  const toolStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: toolPoint.value.x * scale },
      { translateY: toolPoint.value.y * scale },
    ],
  }));

  const returnTool = () => {
    'worklet';
    lastTapPoint.value = null;
    toolPoint.value = withTiming(toolRestPoint, TOOL_RETURN_TIMING);
  };

  const gesture = usePointerTracking({
    hitTest: () => {
      'worklet';
      return true;
    },
    onStart: ({ x, y }) => {
      'worklet';
      pointerPoint.value = { x, y };
      toolPoint.value = { x, y };
    },
    onMove: ({ x, y }) => {
      'worklet';
      passes.value = wipeSegment(surface, passes.value, pointerPoint.value, {
        x,
        y,
      });
      pointerPoint.value = { x, y };
      toolPoint.value = { x, y };
    },
    onEnd: (point, isTap) => {
      'worklet';
      if (!isTap) {
        returnTool();
        return;
      }
      // Two taps wipe the line between them.
      const wipedPasses = wipeSegment(
        surface,
        passes.value,
        lastTapPoint.value ?? point,
        point,
      );
      passes.value = wipePoint(surface, wipedPasses, point);
      lastTapPoint.value = point;
    },
    onCancel: returnTool,
  });

  function wipeEveryCell() {
    passes.value = passes.value.map(count => count + 1);
  }

  return (
    <StageTouchArea gesture={gesture}>
      <StageDrawing>
        <Background />
      </StageDrawing>
      <Animated.View style={[StyleSheet.absoluteFill, coatStyle]}>
        <StageDrawing>
          <Defs>
            <ClipPath id="coat-outline">
              <Path d={coatOutline} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#coat-outline)">
            {coatLayers.map((layer, index) => (
              <CoatLayer
                key={index}
                layer={layer}
                cells={surface.cells}
                passes={passes}
              />
            ))}
          </G>
        </StageDrawing>
      </Animated.View>
      <MovingDrawing radius={76} style={toolStyle}>
        <Tool />
      </MovingDrawing>
      <TouchMarker marker={marker} />
      <AccessibleRegion
        bounds={STAGE_BOUNDS}
        label={part.label}
        onActivate={wipeEveryCell}
      />
    </StageTouchArea>
  );
}
