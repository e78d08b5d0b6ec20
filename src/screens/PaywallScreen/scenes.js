export const PLUS_SCENE = [
  { sprite: 'CubeTower', x: -74, scale: 0.85 },
  { sprite: 'Globe', x: -16 },
  { sprite: 'HandBell', x: 36, scale: 0.8 },
  { sprite: 'Vase', x: 76, scale: 0.8 },
];

export const LIBRARY_SCENE = [{ sprite: 'NumberRods', scale: 1.1 }];

export const CHILDREN_SCENE = [
  { sprite: 'TeddyBear', x: -24, scale: 1.4 },
  { sprite: 'TeddyBear', x: 38, scale: 0.9, color: 'clay' },
];

export const SHARING_SCENE = [{ sprite: 'ToyHouse', scale: 1.25 }];
