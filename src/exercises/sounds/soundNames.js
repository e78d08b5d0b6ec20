// Each name is also the base name of a file in src/assets/sounds.

/** The C major scale from C5 to C6, in ascending order. */
export const bellSounds = [
  'bell_c5',
  'bell_d5',
  'bell_e5',
  'bell_f5',
  'bell_g5',
  'bell_a5',
  'bell_b5',
  'bell_c6',
];

export const drumSounds = { low: 'drum_low', high: 'drum_high' };

export const shakerSounds = { loud: 'shaker_loud', soft: 'shaker_soft' };

/** A wooden piece settling on a surface. */
export const woodTapSound = 'wood_tap';
