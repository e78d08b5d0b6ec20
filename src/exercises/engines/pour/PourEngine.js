import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { roundStroke } from '../../../illustrations/primitives';
import { EMPTY_PATH, isInsideBounds } from '../../geometry';
import {
  AccessibleRegion,
  DerivedPath,
  StageDrawing,
  StageTouchArea,
  TouchMarker,
  useCompletion,
  usePointerTracking,
} from '../../stage';
import { Pitcher } from './Pitcher';
import { advancePour } from './pourSimulation';
import {
  createPourState,
  findVesselIndex,
  getPitcherBounds,
  getVesselBounds,
  holdPitcher,
  isPourComplete,
  releasePitcher,
  startTapPour,
} from './pourState';

/** Limits the step after a stall, such as a return from the background. */
const MAX_FRAME_MS = 100;
const PITCHER_MARKER_OFFSET = { x: -44, y: 62 };
const VESSEL_MARKER_OFFSET_Y = 24;

/**
 * Plays a part `{ setup, vesselLabels, material }`. The material draws a static
 * `Background` and `Foreground`, and between them `Contents`, which follows `pour`.
 */
export function PourEngine({ part, onComplete }) {
  const { setup, vesselLabels } = part;
  const { Background, Contents, Foreground, hintPath, pitcherColors } =
    part.material;
  const pour = useSharedValue(createPourState(setup));

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const seconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS) / 1000;
    pour.value = advancePour(setup, pour.value, seconds);
  });

  const isComplete = useDerivedValue(() => isPourComplete(setup, pour.value));
  useCompletion(isComplete, onComplete);

  const isHintVisible = useDerivedValue(
    () =>
      pour.value.pitcherVolume === 1 && !pour.value.grip && !pour.value.tapPour,
  );
  const visibleHintPath = useDerivedValue(() =>
    isHintVisible.value ? hintPath : EMPTY_PATH,
  );
  const marker = useDerivedValue(() => {
    const point = pour.value.isSelected
      ? { x: setup.vessels[0].x, y: setup.rimY + VESSEL_MARKER_OFFSET_Y }
      : {
          x: setup.restPoint.x + PITCHER_MARKER_OFFSET.x,
          y: setup.restPoint.y + PITCHER_MARKER_OFFSET.y,
        };
    return { ...point, isVisible: isHintVisible.value };
  });

  const isOnPitcher = point => {
    'worklet';
    return isInsideBounds(getPitcherBounds(pour.value.spout), point);
  };

  const findTappedVesselIndex = point => {
    'worklet';
    return pour.value.isSelected ? findVesselIndex(setup, point) : -1;
  };

  const gesture = usePointerTracking({
    hitTest: point => {
      'worklet';
      return isOnPitcher(point) || findTappedVesselIndex(point) >= 0;
    },
    onStart: point => {
      'worklet';
      if (findTappedVesselIndex(point) < 0) {
        pour.value = holdPitcher(pour.value, point);
      }
    },
    onMove: point => {
      'worklet';
      if (pour.value.grip) {
        pour.value = holdPitcher(pour.value, point);
      }
    },
    onEnd: (point, isTap) => {
      'worklet';
      const vesselIndex = findTappedVesselIndex(point);
      if (pour.value.grip) {
        pour.value = releasePitcher(pour.value, isTap);
      } else if (vesselIndex >= 0) {
        pour.value = startTapPour(setup, pour.value, vesselIndex);
      }
    },
    onCancel: () => {
      'worklet';
      if (pour.value.grip) {
        pour.value = releasePitcher(pour.value, false);
      }
    },
  });

  return (
    <StageTouchArea gesture={gesture}>
      <StageDrawing>
        <Background setup={setup} />
      </StageDrawing>
      <StageDrawing>
        <DerivedPath
          pathData={visibleHintPath}
          {...roundStroke}
          stroke={pitcherColors.trimColor}
          strokeWidth={5}
        />
        <Contents setup={setup} pour={pour} />
      </StageDrawing>
      <StageDrawing>
        <Foreground setup={setup} />
      </StageDrawing>
      <Pitcher pour={pour} {...pitcherColors} />
      <TouchMarker marker={marker} />
      {setup.vessels.map((vessel, index) => (
        <AccessibleRegion
          key={vessel.x}
          bounds={getVesselBounds(setup, vessel)}
          label={vesselLabels[index]}
          onActivate={() => {
            pour.value = startTapPour(setup, pour.value, index);
          }}
        />
      ))}
    </StageTouchArea>
  );
}
