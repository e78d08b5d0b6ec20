const { tapButton } = require('../support/fixtures');
const { createTouch } = require('../support/touch');

/**
 * Runs in the page. Returns the center of each loose piece and target by test id,
 * or null until exactly `placedCount` pieces are placed.
 */
function readCenters(placedCount) {
  const stage = document.querySelector('[data-testid="stage"]');
  const findByPrefix = prefix => [
    ...stage.querySelectorAll(`[data-testid^="${prefix}"]`),
  ];
  if (findByPrefix('placed-').length !== placedCount) {
    return null;
  }
  return Object.fromEntries(
    ['loose-', 'target-'].flatMap(findByPrefix).map(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [element.dataset.testid, { x: x + width / 2, y: y + height / 2 }];
    }),
  );
}

async function waitForCenters(page, placedCount) {
  const centersHandle = await page.waitForFunction(readCenters, placedCount);
  return centersHandle.jsonValue();
}

/** Drags each of `moves` in order, except that a deck decides the order by its top card. */
async function playMoves(page, touch, moves) {
  const remainingMoves = [...moves];
  while (remainingMoves.length > 0) {
    const centers = await waitForCenters(
      page,
      moves.length - remainingMoves.length,
    );
    const index = remainingMoves.findIndex(
      ([value]) => centers[`loose-${value}`],
    );
    const [[value, targetId]] = remainingMoves.splice(index, 1);
    await touch.press(centers[`loose-${value}`]);
    await touch.move(centers[`target-${targetId}`]);
    // Only the last move is followed by a tap on a button.
    await (remainingMoves.length > 0 ? touch.release() : touch.releaseAtRest());
  }
}

async function playDragParts(page, movesByPart) {
  const touch = await createTouch(page);
  for (const [partIndex, moves] of movesByPart.entries()) {
    if (partIndex > 0) {
      await tapButton(page.getByTestId('part-end'), 'Next');
    }
    await playMoves(page, touch, moves);
  }
}

module.exports = { playDragParts };
