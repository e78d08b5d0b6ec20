import { palette } from '../../theme';

/** As in the classroom material: numerals on green, vowels on blue, consonants on pink. */
export function getSymbolColor(symbol) {
  if (/\d/.test(symbol)) {
    return palette.green;
  }
  return 'aeiou'.includes(symbol) ? palette.blue : palette.pink;
}
