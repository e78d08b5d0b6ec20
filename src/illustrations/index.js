export { Cutout } from './Cutout';
export { Scene } from './Scene';
export { Sprites } from './SpriteGroup';
