/** Picks one of the area color pairs for `text`, the same on every phone. */
export function getTextTint(colors, text) {
  const areaColors = Object.values(colors.areas);
  const codePointSum = [...text].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return areaColors[codePointSum % areaColors.length];
}
