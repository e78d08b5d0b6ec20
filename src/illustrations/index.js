export { Cutout } from './Cutout';
export { Scene } from './Scene';
export { SpotIllustration } from './SpotIllustration';
export { Sprites } from './SpriteGroup';
export { WelcomeScene } from './WelcomeScene';
