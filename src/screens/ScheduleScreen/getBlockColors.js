import { getTextTint } from '../../theme';

/** School is always blue, and an entry keeps one of the other colors for as long as it keeps its title. */
export function getBlockColors(colors, block) {
  const { math: schoolColors, ...entryColors } = colors.areas;
  return block.isSchool
    ? schoolColors
    : getTextTint({ areas: entryColors }, block.title);
}
