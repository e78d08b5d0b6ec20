const {
  insetOutlines,
} = require('../../src/exercises/engines/trace/insetOutlines');
const {
  sampleStroke,
} = require('../../src/exercises/engines/trace/strokeSampling');
const { expect } = require('../support/fixtures');
const { createStageTouch } = require('../support/touch');
const { traceParts, traceSymbols } = require('./tracing');

async function wipeWindow(page) {
  const touch = await createStageTouch(page);
  for (const x of [75, 160, 245]) {
    await touch.drag({ x, y: 20 }, { x, y: 310 });
  }
}

async function polishShoe(page) {
  const touch = await createStageTouch(page);
  for (const y of [95, 155, 215]) {
    await touch.followPath([5, 315, 5, 315, 5, 315].map(x => ({ x, y })));
  }
}

async function pourWater(page) {
  const touch = await createStageTouch(page);
  await touch.press({ x: 90, y: 90 });
  await touch.move({ x: 200, y: 200 });
  await expect(page.getByTestId('exercise-end')).toBeVisible();
  await touch.release();
}

async function pourRiceByTaps(page) {
  const touch = await createStageTouch(page);
  await touch.tap({ x: 90, y: 320 });
  await touch.tap(page.getByRole('button', { name: 'Pour into the funnel' }));
}

function traceInsets(page) {
  return traceParts(
    page,
    Object.values(insetOutlines).map(outline => [sampleStroke(outline)]),
  );
}

/** The function that completes each trace, wipe and pour exercise, by exercise id. */
const freehandSolutions = {
  'trace-letters-cmat': page => traceSymbols(page, 'cmat'),
  'trace-letters-srip': page => traceSymbols(page, 'srip'),
  'trace-letters-bfog': page => traceSymbols(page, 'bfog'),
  'trace-letters-hjul': page => traceSymbols(page, 'hjul'),
  'trace-letters-dwen': page => traceSymbols(page, 'dwen'),
  'trace-letters-kqvxyz': page => traceSymbols(page, 'kqvxyz'),
  'trace-inset-outlines': traceInsets,
  'trace-numerals': page => traceSymbols(page, '1234567890'),
  'pour-water-to-line': pourWater,
  'pour-rice-through-funnel': pourRiceByTaps,
  'wipe-window': wipeWindow,
  'polish-shoe': polishShoe,
};

module.exports = { freehandSolutions };
