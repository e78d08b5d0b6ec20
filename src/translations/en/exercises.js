import { dragExercises } from './dragExercises';
import { freehandExercises } from './freehandExercises';

export const exercises = {
  title: 'Exercises',
  introduction: 'A calm moment together, then real materials.',
  allKinds: 'All',
  kinds: {
    letters: 'Letters',
    shapes: 'Shapes',
    counting: 'Counting',
    matching: 'Matching',
    sequencing: 'Sequencing',
    music: 'Music',
    practical: 'Practical life',
  },
  lastOpened: date => `Opened: ${date}`,
  realMaterials: 'Try it with real materials',
  realMaterialsWithPlus: 'Try it with real materials · Plus',
  realMaterialsShort: 'Now try it for real',
  dismissRealMaterials: 'Dismiss this suggestion',

  withAdult: 'With an adult',
  holdToLeave: 'Hold to leave',
  leave: 'Leave the exercise',
  again: 'Again',
  next: 'Next',
  partPosition: (position, count) => `Part ${position} of ${count}`,

  traceSymbol: symbol => `Trace ${symbol}`,
  traceOutline: 'Draw around the shape',
  wipeWindow: 'Wipe the window',
  polishShoe: 'Rub the shoe',
  pourIntoGlass: [
    'Pour into the first glass',
    'Pour into the second glass',
    'Pour into the third glass',
  ],
  pourIntoFunnel: 'Pour into the funnel',
  bells: [
    'Low C bell',
    'D bell',
    'E bell',
    'F bell',
    'G bell',
    'A bell',
    'B bell',
    'High C bell',
  ],
  lowDrum: 'Low drum',
  highDrum: 'High drum',
  replayTurn: ['Hear the rhythm again', 'Hear the echo again'],

  /** `{ title, adultLine, partLines }`. A part's entry in `partLines` replaces `adultLine`. */
  byId: { ...dragExercises, ...freehandExercises },
};
