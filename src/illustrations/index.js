export { Cutout } from './Cutout';
export { Scene } from './Scene';
export { SpotIllustration } from './SpotIllustration';
export { SpriteGroup } from './SpriteGroup';
export { WelcomeScene } from './WelcomeScene';
