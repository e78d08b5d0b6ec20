export {
  bellSounds,
  drumSounds,
  shakerSounds,
  woodTapSound,
} from './soundNames';
export { useSounds } from './useSounds';
