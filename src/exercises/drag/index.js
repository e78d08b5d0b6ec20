export { DragSurface } from './DragSurface';
export { EmptySlot } from './EmptySlot';
export { expandToTouchTarget } from './hitTesting';
export { useDragBoard } from './useDragBoard';
