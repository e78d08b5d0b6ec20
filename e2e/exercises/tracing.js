const {
  sampleGlyph,
} = require('../../src/exercises/engines/trace/strokeSampling');
const { tapButton } = require('../support/fixtures');
const { createStageTouch } = require('../support/touch');

/** Each touch event takes a frame, so a stroke is sent at a fast finger's spacing. */
const POINTS_PER_EVENT = 10;

/** Traces each part's strokes, and continues only once the part has completed. */
async function traceParts(page, strokesByPart) {
  const touch = await createStageTouch(page);
  for (const [partIndex, strokes] of strokesByPart.entries()) {
    if (partIndex > 0) {
      await tapButton(page.getByTestId('part-end'), 'Next');
      await page.getByTestId('part-end').waitFor({ state: 'detached' });
    }
    for (const stroke of strokes) {
      await touch.followPath([
        ...stroke.filter((_, index) => index % POINTS_PER_EVENT === 0),
        stroke.at(-1),
      ]);
    }
  }
}

function traceSymbols(page, symbols) {
  return traceParts(page, [...symbols].map(sampleGlyph));
}

module.exports = { traceParts, traceSymbols };
