export const dragExercises = {
  'sort-first-sounds': {
    title: 'Which sound comes first?',
    adultLine: 'Name each picture slowly: “mmmoon. Which sound comes first?”',
  },
  'build-short-words': {
    title: 'Build a word',
    adultLine: 'Say the word slowly, one sound at a time.',
    partLines: {
      cat: 'Say it slowly together: “c, a, t. Cat.”',
      sun: 'Say it slowly together: “sss, u, nnn. Sun.”',
      pig: 'Say it slowly together: “p, i, g. Pig.”',
    },
  },
  'fit-geometric-insets': {
    title: 'Shapes and frames',
    adultLine: 'Name each shape as it settles: “This is a triangle.”',
  },
  'fit-knobbed-cylinders': {
    title: 'Cylinders in their block',
    adultLine: 'Wonder together: “Is this one thick or thin?”',
  },
  'join-triangles': {
    title: 'Triangles make new shapes',
    adultLine: 'Say: “The black edges go together.”',
    partLines: {
      square: 'Say: “The black edges go together to make a square.”',
      rhombus: 'Say: “These two make a rhombus.”',
      hexagon: 'Say: “This is a hexagon. Let’s count its sides.”',
    },
  },
  'match-solids-to-objects': {
    title: 'Solids around the house',
    adultLine: 'Ask: “Do their shadows look the same?”',
  },
  'order-number-rods': {
    title: 'Red and blue rods',
    adultLine: 'Count the bands together, then ask: “Which rod comes next?”',
  },
  'fill-spindle-box': {
    title: 'Spindles in their box',
    adultLine: 'Count each spindle aloud as it goes in.',
    partLines: {
      'from-0': 'Count each spindle aloud as it goes in. “Zero means none.”',
    },
  },
  'lay-out-counters': {
    title: 'Cards and counters',
    adultLine: 'Count aloud, then ask: “Does every counter have a partner?”',
  },
  'build-teen-numbers': {
    title: 'Ten and some more',
    adultLine: 'Say: “Ten and one make eleven.”',
    partLines: {
      'from-12': 'Say: “Ten and two make twelve.”',
    },
  },
  'sort-golden-beads': {
    title: 'Ones, tens and hundreds',
    adultLine: 'Name each piece: “One. Ten. One hundred.”',
  },
  'match-color-tablets': {
    title: 'Color pairs',
    adultLine: 'Ask: “Can you find one just like this?”',
  },
  'match-leaf-outlines': {
    title: 'Leaves and their outlines',
    adultLine: 'Name the leaves together: “maple, birch, willow, linden.”',
  },
  'match-animal-young': {
    title: 'Animals and their young',
    adultLine: 'Name each pair: “A horse and her foal.”',
  },
  'sort-land-water-air': {
    title: 'Land, water or air?',
    adultLine: 'Ask: “Does it travel on land, on water or in the air?”',
  },
  'sort-living-things': {
    title: 'Living or not living?',
    adultLine: 'Ask: “Does it grow? Does it need water?”',
  },
  'stack-pink-tower': {
    title: 'The pink tower',
    adultLine: 'Ask: “Which is the largest cube on the rug?”',
  },
  'grade-color-shades': {
    title: 'From dark to light',
    adultLine: 'Ask: “Which is the darkest one left?”',
  },
  'order-seed-growth': {
    title: 'From seed to plant',
    adultLine: 'Begin the story: “First there is a seed. What happens next?”',
  },
  'continue-bead-pattern': {
    title: 'Thread a bead pattern',
    adultLine: 'Say the pattern aloud: “round, square, round, square.”',
    partLines: {
      abb: 'Say the pattern aloud: “square, long, long.”',
      abc: 'Say the pattern aloud: “long, round, square.”',
    },
  },
  'complete-woven-pattern': {
    title: 'Finish the weaving',
    adultLine: 'Name the colors in order, then ask: “Which one is missing?”',
  },
  'match-bell-pitches': {
    title: 'Bells that sound alike',
    adultLine: 'Tap a white bell, then ask: “Which one sounds the same?”',
  },
  'order-bell-pitches': {
    title: 'Bells from low to high',
    adultLine: 'Tap each bell and hum its note. “Which one is lowest?”',
  },
  'sort-shaker-volume': {
    title: 'Loud and soft shakers',
    adultLine: 'Tap a shaker, listen, and ask: “Is it loud or soft?”',
  },
  'set-table-place': {
    title: 'Set a place at the table',
    adultLine: 'Name each piece: “The fork goes beside the plate.”',
  },
  'order-hand-washing-steps': {
    title: 'Washing hands, step by step',
    adultLine: 'Act it out together: “Wet, soap, rub, rinse, dry.”',
  },
};
