export { AccessibleRegion } from './AccessibleRegion';
export { Backdrop } from './Backdrop';
export { DerivedPath, roundStroke } from './DerivedPath';
export { MovingDrawing } from './MovingDrawing';
export * from './pathData';
export { TouchMarker } from './TouchMarker';
