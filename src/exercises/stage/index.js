export { AccessibleRegion } from './AccessibleRegion';
export { DerivedPath } from './DerivedPath';
export { MovingDrawing } from './MovingDrawing';
export {
  Stage,
  STAGE_HEIGHT,
  STAGE_WIDTH,
  StageDrawing,
  StageTouchArea,
  useStageScale,
} from './Stage';
export { TouchMarker } from './TouchMarker';
export { useCompletion } from './useCompletion';
export { usePointerTracking } from './usePointerTracking';
