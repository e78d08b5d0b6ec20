import { useMemo } from 'react';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { roundStroke } from '../../../illustrations/primitives';
import { strings } from '../../../translations';
import {
  AccessibleRegion,
  DerivedPath,
  MovingDrawing,
  StageDrawing,
  StageTouchArea,
  TouchMarker,
  useCompletion,
  usePointerTracking,
  useStageScale,
} from '../../stage';
import { BOARD, BoardPicture } from './Board';
import { DirectionArrow } from './DirectionArrow';
import { createStrokesPath, samplePart } from './strokeSampling';
import {
  applyTap,
  endTouch,
  findEntryIndex,
  finishStroke,
  getDrawnStrokes,
  getHeadPoint,
  INITIAL_TRACE,
  isTraceComplete,
  moveTouch,
  startTouch,
} from './traceState';

/**
 * @typedef {object} TraceMaterial
 * @property {Function} Surface SVG under the line; props `{ part, strokes }`.
 * @property {object[]} lineLayers `Path` props of the drawn line, back to front.
 * @property {Function} [createLinePath] Worklet that converts the drawn strokes to path data.
 * @property {Function} [Texture] SVG over the line; props `{ part, strokes }`.
 * @property {Function} [Tool] SVG that follows the line's head, with its tip at the origin.
 * @property {Function} [Stencil] Layer that lifts at the end; props `{ part, completion }`.
 */

/** Plays a part `{ material, symbol or outline, picture? }`. */
export function TraceEngine({ part, onComplete }) {
  const {
    Surface,
    Texture,
    Tool,
    Stencil,
    lineLayers,
    createLinePath = createStrokesPath,
  } = part.material;
  const scale = useStageScale();
  const strokes = useMemo(() => samplePart(part), [part]);
  const trace = useSharedValue(INITIAL_TRACE);
  const isComplete = useDerivedValue(() =>
    isTraceComplete(strokes, trace.value),
  );
  const completion = useCompletion(isComplete, onComplete);

  const linePath = useDerivedValue(() =>
    createLinePath(getDrawnStrokes(strokes, trace.value)),
  );
  const head = useDerivedValue(() => ({
    ...getHeadPoint(strokes, trace.value),
    isVisible: !isComplete.value,
  }));
  const toolStyle = useAnimatedStyle(() => ({
    opacity: 1 - completion.value,
    transform: [
      { translateX: head.value.x * scale },
      { translateY: head.value.y * scale },
    ],
  }));

  const gesture = usePointerTracking({
    hitTest: point => {
      'worklet';
      return findEntryIndex(strokes, trace.value, point) >= 0;
    },
    onStart: point => {
      'worklet';
      trace.value = startTouch(strokes, trace.value, point);
    },
    onMove: point => {
      'worklet';
      trace.value = moveTouch(strokes, trace.value, point);
    },
    onEnd: (point, isTap) => {
      'worklet';
      trace.value = endTouch(
        isTap ? applyTap(strokes, trace.value, point) : trace.value,
      );
    },
    onCancel: () => {
      'worklet';
      trace.value = endTouch(trace.value);
    },
  });

  function drawNextStroke() {
    if (!isTraceComplete(strokes, trace.value)) {
      trace.value = finishStroke(trace.value);
    }
  }

  return (
    <StageTouchArea gesture={gesture}>
      <StageDrawing>
        {part.picture && <BoardPicture scene={part.picture} />}
        <Surface part={part} strokes={strokes} />
      </StageDrawing>
      <StageDrawing>
        {lineLayers.map((layerProps, index) => (
          <DerivedPath
            key={index}
            pathData={linePath}
            {...roundStroke}
            {...layerProps}
          />
        ))}
        <DirectionArrow strokes={strokes} trace={trace} />
      </StageDrawing>
      {Texture && (
        <StageDrawing>
          <Texture part={part} strokes={strokes} />
        </StageDrawing>
      )}
      {Stencil && <Stencil part={part} completion={completion} />}
      <TouchMarker marker={head} />
      {Tool && (
        <MovingDrawing radius={84} style={toolStyle}>
          <Tool />
        </MovingDrawing>
      )}
      <AccessibleRegion
        bounds={BOARD}
        label={
          part.symbol
            ? strings.exercises.traceSymbol(part.symbol)
            : strings.exercises.traceOutline
        }
        onActivate={drawNextStroke}
      />
    </StageTouchArea>
  );
}
