/** Exercise materials that `palette` has no color for. The same in both themes. */
export const materialColors = {
  sandpaper: { base: '#FAEDD3', shade: '#D2B382' },
  sand: { base: '#F1D9A6', shade: '#DBB877' },
  chalk: { base: '#FCEBB0' },
  chalkboard: { base: '#35574B' },
  slate: { base: '#8E9AA8', shade: '#6F7B8A' },
  clayRelief: { base: '#EDA983', shade: '#94492A' },
  leather: { base: '#8F3B22', shade: '#6E2A18' },
  dust: { base: '#B3A69A' },
  glass: { base: '#A9CBDD' },
  foam: { base: '#E4F1F7' },
  pouredWater: { base: '#74BDE4' },
};
