/** Illustration colors, the same in both themes. `shade` is the right-hand side of an object. */
export const palette = {
  wood: { base: '#E2B67F', shade: '#C9975C' },
  cream: { base: '#FFFDF8', shade: '#EADFCE' },
  blue: { base: '#4C9BCF', shade: '#3580B3' },
  red: { base: '#DD6248', shade: '#BF4B34' },
  yellow: { base: '#F3C44F', shade: '#DDA730' },
  green: { base: '#6BA96F', shade: '#4B8B57' },
  pink: { base: '#EFA3AF', shade: '#DB8595' },
  clay: { base: '#D98458', shade: '#C06B41' },
  violet: { base: '#8583C6', shade: '#6B69AE' },
  water: { base: '#A9DAF0', shade: '#8BC7E4' },
  walnut: { base: '#A87643', shade: '#8A5E32' },
  charcoal: { base: '#3A3F4B', shade: '#2A2E37' },
  orange: { base: '#F09A3E', shade: '#D97F28' },
  steel: { base: '#C3CAD3', shade: '#A2ABB7' },
  white: { base: '#FFFFFF', shade: '#E9EDF1' },
};
