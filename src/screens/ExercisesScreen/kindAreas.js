/** The theme area whose tint marks each kind of exercise. */
export const KIND_AREAS = {
  letters: 'language',
  shapes: 'sensorial',
  counting: 'math',
  matching: 'nature',
  sequencing: 'other',
  music: 'art',
  practical: 'practical',
};
