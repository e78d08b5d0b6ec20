const formatSoundLine = (sound, word) =>
  `Say its sound together: “${sound}”, as in ${word}.`;

/** Text of the trace, wipe, pour and instrument exercises, by exercise id. */
export const freehandExercises = {
  'trace-letters-cmat': {
    title: 'Trace c, m, a, t',
    partLines: {
      c: formatSoundLine('k', 'cup'),
      m: formatSoundLine('mmm', 'moon'),
      a: formatSoundLine('a', 'apple'),
      t: formatSoundLine('t', 'tent'),
    },
  },
  'trace-letters-srip': {
    title: 'Trace s, r, i, p',
    partLines: {
      s: formatSoundLine('sss', 'sun'),
      r: formatSoundLine('rrr', 'rug'),
      i: formatSoundLine('i', 'insect'),
      p: formatSoundLine('p', 'pot'),
    },
  },
  'trace-letters-bfog': {
    title: 'Trace b, f, o, g',
    partLines: {
      b: formatSoundLine('b', 'bus'),
      f: formatSoundLine('fff', 'fish'),
      o: formatSoundLine('o', 'octopus'),
      g: formatSoundLine('g', 'goat'),
    },
  },
  'trace-letters-hjul': {
    title: 'Trace h, j, u, l',
    partLines: {
      h: formatSoundLine('h', 'hat'),
      j: formatSoundLine('j', 'jug'),
      u: formatSoundLine('u', 'umbrella'),
      l: formatSoundLine('lll', 'leaf'),
    },
  },
  'trace-letters-dwen': {
    title: 'Trace d, w, e, n',
    partLines: {
      d: formatSoundLine('d', 'duck'),
      w: formatSoundLine('w', 'web'),
      e: formatSoundLine('e', 'egg'),
      n: formatSoundLine('nnn', 'nest'),
    },
  },
  'trace-letters-kqvxyz': {
    title: 'Trace k, q, v, x, y, z',
    partLines: {
      k: formatSoundLine('k', 'kite'),
      q: formatSoundLine('kw', 'quilt'),
      v: formatSoundLine('vvv', 'van'),
      x: 'Say its sound together: “ks”, the end of box.',
      y: formatSoundLine('y', 'yak'),
      z: formatSoundLine('zzz', 'zebra'),
    },
  },
  'trace-inset-outlines': {
    title: 'Draw around a shape',
    partLines: {
      ellipse: 'Say: “This is an ellipse. Go all the way around.”',
      'curved-triangle': 'Say: “This is a curved triangle.”',
      quatrefoil: 'Say: “This is a quatrefoil. It has four leaves.”',
    },
  },
  'trace-numerals': {
    title: 'Trace the numbers',
    adultLine: 'Name the number, then count its beads together.',
    partLines: { 0: 'Say: “This is zero. There are no beads at all.”' },
  },
  'play-bells': {
    title: 'Play the bells',
    adultLine: 'Say: “Listen until the sound is gone.”',
  },
  'echo-drum-rhythm': {
    title: 'Drum it back',
    adultLine: 'Tap a short rhythm, pause, and say: “Your turn.”',
  },
  'pour-water-to-line': {
    title: 'Pour up to the line',
    adultLine: 'Say: “Let go when the water meets the line.”',
  },
  'pour-rice-through-funnel': {
    title: 'Rice through a funnel',
    adultLine: 'Say: “Hold it still. Pulling down pours faster.”',
  },
  'wipe-window': {
    title: 'Clean the window',
    adultLine: 'Say: “Top to bottom. What can you see outside?”',
  },
  'polish-shoe': {
    title: 'Polish a shoe',
    adultLine: 'Say: “Small circles, until it shines all over.”',
  },
};
