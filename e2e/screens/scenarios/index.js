const { emptyStates } = require('./emptyStates');
const { exercises } = require('./exercises');
const { failures } = require('./failures');
const { freePlan } = require('./freePlan');
const { fullFamily } = require('./fullFamily');
const { largeInputs } = require('./largeInputs');
const { loadingStates } = require('./loadingStates');
const { missingRecords } = require('./missingRecords');
const { onboarding } = require('./onboarding');
const { sampleFamily } = require('./sampleFamily');
const { subscription } = require('./subscription');

/**
 * A scenario starts on Sign-in. Its `states` map a name, `<Screen>` or `<Screen>-<state>`,
 * to the steps that reach it from the previous state.
 */
const SCENARIOS = {
  sampleFamily,
  failures,
  emptyStates,
  subscription,
  largeInputs,
  loadingStates,
  onboarding,
  freePlan,
  exercises,
  missingRecords,
  fullFamily,
};

module.exports = { SCENARIOS };
