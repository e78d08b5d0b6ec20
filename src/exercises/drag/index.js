export { DragSurface } from './DragSurface';
export { EmptySlot } from './EmptySlot';
export {
  createArea,
  expandToTouchTarget,
  splitArea,
  toRectProps,
} from './geometry';
export { useDragBoard } from './useDragBoard';
