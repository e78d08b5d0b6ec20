export {
  createArea,
  getPieceArea,
  getDistanceToArea,
  splitArea,
  toRectProps,
} from './areas';
export { getNoise, jitterPoints, scatterPoints } from './noise';
export {
  createCirclePath,
  createGrainPath,
  createPolylinePath,
  EMPTY_PATH,
} from './pathData';
export {
  getDistance,
  interpolatePoint,
  isInsideBounds,
  subdivideSegment,
} from './points';
