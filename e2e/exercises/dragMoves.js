function getLoosePiece(page, value) {
  return page.getByTestId(`loose-${value}`).first();
}

function getTarget(page, targetId) {
  return page.getByTestId(`target-${targetId}`);
}

/** Drags each of `moves` in order, except that a deck decides the order by its top card. */
async function playMoves(page, touch, moves) {
  const remainingMoves = [...moves];
  await page
    .getByTestId(/^loose-/)
    .first()
    .waitFor();
  while (remainingMoves.length > 0) {
    const looseIds = await page
      .getByTestId(/^loose-/)
      .evaluateAll(elements => elements.map(element => element.dataset.testid));
    const index = remainingMoves.findIndex(([value]) =>
      looseIds.includes(`loose-${value}`),
    );
    const [[value, targetId]] = remainingMoves.splice(index, 1);
    await touch.press(getLoosePiece(page, value));
    await touch.move(getTarget(page, targetId));
    await touch.release();
    await page
      .getByTestId(/^placed-/)
      .nth(moves.length - remainingMoves.length - 1)
      .waitFor();
  }
}

module.exports = { getLoosePiece, getTarget, playMoves };
