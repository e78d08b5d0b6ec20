export {
  Stage,
  STAGE_HEIGHT,
  STAGE_WIDTH,
  StageDrawing,
  StageTouchArea,
  useStageScale,
} from './Stage';
export { usePointerTracking } from './usePointerTracking';
