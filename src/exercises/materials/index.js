export { Backdrop } from './Backdrop';
export { Clipped } from './Clipped';
export { feltColors, lightenColor, mixColors, paleWood } from './colorMixing';
export { Positioned } from './Positioned';
export { Card, Recess, Rug, Slab, Tray } from './surfaces';
export { Numeral, Picture } from './symbols';
