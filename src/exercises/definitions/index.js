/** Module loaders by kind and exercise id, in display order. */
export const moduleLoadersByKind = {
  letters: {},
  shapes: {},
  counting: {},
  matching: {},
  sequencing: {},
  music: {},
  practical: {},
};
