export { Glyph, Letter } from './Glyph';
export { getSymbolColor } from './symbolColor';
