// A move is [piece value, target id].
const matchValues = (...values) => values.map(value => [value, value]);
const moveAllTo = (targetId, values) => values.map(value => [value, targetId]);
const fillInOrder = (...values) =>
  values.map((value, index) => [value, index + 1]);
const repeatMove = (move, count) => Array(count).fill(move);
const sortValues = (values, count) =>
  values.flatMap(value => repeatMove([value, value], count));
const fillCounts = (value, numbers, fixedCount = 0) =>
  numbers.flatMap(number => repeatMove([value, number], number - fixedCount));

/** The moves that complete each part, by exercise id. */
const dragSolutions = {
  'sort-first-sounds': [sortValues(['m', 's', 'b'], 3)],
  'build-short-words': ['cat', 'sun', 'pig'].map(word => matchValues(...word)),
  'fit-geometric-insets': [
    matchValues('circle', 'square', 'triangle', 'oval', 'hexagon'),
  ],
  'fit-knobbed-cylinders': [matchValues(70, 59, 48, 38, 28, 18)],
  'join-triangles': [
    fillInOrder('rightTriangle', 'rightTriangle'),
    fillInOrder('equilateralTriangle', 'equilateralTriangle'),
    fillInOrder('obtuseTriangle', 'obtuseTriangle', 'obtuseTriangle'),
  ],
  'match-solids-to-objects': [
    matchValues('sphere', 'cube', 'cone', 'cylinder'),
  ],
  'order-number-rods': [
    moveAllTo('stack', [2, 3, 4]),
    moveAllTo('stack', [5, 6, 7]),
    moveAllTo('stack', [8, 9, 10]),
  ],
  'fill-spindle-box': [
    fillCounts('spindle', [1, 2, 3, 4]),
    fillCounts('spindle', [5, 6, 7, 8, 9]),
  ],
  'lay-out-counters': [
    fillCounts('counter', [1, 2, 3, 4]),
    fillCounts('counter', [5, 6, 7]),
    fillCounts('counter', [8, 9, 10]),
  ],
  'build-teen-numbers': [
    fillCounts('bead', [11, 13, 15], 10),
    fillCounts('bead', [12, 16, 19], 10),
  ],
  'sort-golden-beads': [sortValues([1, 10, 100], 3)],
  'match-color-tablets': [
    matchValues('red', 'yellow', 'blue'),
    matchValues('green', 'orange', 'violet', 'pink'),
    matchValues('brown', 'gray', 'black', 'lightBlue'),
  ],
  'match-leaf-outlines': [matchValues('maple', 'birch', 'willow', 'linden')],
  'match-animal-young': [matchValues('horse', 'sheep', 'cow', 'duck')],
  'sort-land-water-air': [
    sortValues(['land', 'water', 'air'], 2),
    sortValues(['land', 'water', 'air'], 2),
  ],
  'sort-living-things': [sortValues(['living', 'nonliving'], 4)],
  'stack-pink-tower': [
    moveAllTo('stack', [1, 2, 3, 4, 5]),
    moveAllTo('stack', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]),
  ],
  'grade-color-shades': Array(3).fill(
    moveAllTo('stack', [1, 2, 3, 4, 5, 6, 7]),
  ),
  'order-seed-growth': [matchValues(1, 2, 3, 4, 5)],
  'continue-bead-pattern': [
    moveAllTo('lace', ['roundBead', 'squareBead', 'roundBead', 'squareBead']),
    moveAllTo('lace', ['longBead', 'squareBead', 'longBead', 'longBead']),
    moveAllTo('lace', ['squareBead', 'longBead', 'roundBead', 'squareBead']),
  ],
  'complete-woven-pattern': [
    fillInOrder('yellow', 'red', 'blue', 'yellow'),
    fillInOrder('pink', 'orange', 'orange', 'pink'),
  ],
  'match-bell-pitches': [
    matchValues('bell_c6', 'bell_f5', 'bell_c5'),
    matchValues('bell_a5', 'bell_g5', 'bell_e5'),
  ],
  'order-bell-pitches': [matchValues(1, 2, 3, 4, 5)],
  'sort-shaker-volume': [sortValues(['loud', 'soft'], 3)],
  'set-table-place': [
    matchValues('plate', 'fork', 'knife', 'spoon', 'glass', 'napkin'),
  ],
  'order-hand-washing-steps': [matchValues(1, 2, 3, 4, 5)],
};

module.exports = { dragSolutions };
