const { leaveExercise, openExercise } = require('../../exercises/exercisePage');
const { traceSymbols } = require('../../exercises/tracing');
const { createFamily } = require('../../support/api');
const { signInAs, waitForText } = require('../steps');

const exercises = {
  createRecords: createFamily,
  states: {
    'Exercise-drag': [
      signInAs('owner'),
      page => openExercise(page, 'Spindles in their box'),
    ],
    'Exercises-related-activity': [leaveExercise],
    'Exercise-end': [
      page => openExercise(page, 'Trace the numbers'),
      page => traceSymbols(page, '1234567890'),
      waitForText('Now try it for real'),
    ],
  },
};

module.exports = { exercises };
