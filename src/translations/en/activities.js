import { formatCount } from './formatCount';
import { formatList } from './formatList';

const HAZARDS = {
  small_parts: 'small parts',
  magnets: 'magnets',
  water: 'water',
  food: 'food',
  sharp: 'sharp tools',
  heat: 'heat or sun',
  cord: 'cords',
  breakable: 'breakable things',
  plants: 'plants',
  fall: 'a risk of falls',
  sleep: 'a place that isn’t safe for sleep',
};

const formatHazards = hazards =>
  formatList(hazards.map(hazard => HAZARDS[hazard]));

const formatHalfYears = halfYears =>
  `${Math.floor(halfYears / 2)}${halfYears % 2 ? '½' : ''}`;

// Years round inward, so the label never shows an age outside the window.
function formatAgeWindow({ minAgeMonths, maxAgeMonths }, monthUnit, yearUnit) {
  if (maxAgeMonths <= 36) {
    return `${minAgeMonths}–${maxAgeMonths} ${monthUnit}`;
  }
  return `${formatHalfYears(Math.ceil(minAgeMonths / 6))}–${formatHalfYears(Math.floor(maxAgeMonths / 6))} ${yearUnit}`;
}

export const activities = {
  areas: {
    practical: 'Practical life',
    sensorial: 'Sensorial',
    language: 'Language',
    math: 'Mathematics',
    nature: 'Nature',
    art: 'Art',
    other: 'Movement & music',
  },
  details: activity =>
    `${formatAgeWindow(activity, 'months', 'years')} · about ${formatCount(activity.durationMinutes, 'minute')}`,
  shortDetails: activity =>
    `${formatAgeWindow(activity, 'mo', 'y')} · ${activity.durationMinutes} min`,
  plusBadge: 'Plus',
  aboutPlus: 'About Plus',
  onShelfBadge: 'On shelf',
  finishedBadge: 'Finished',

  title: 'Activities',
  ages: 'Ages',
  search: 'Search by name or material',
  allAreas: 'All',
  fitsAge: name => `Fits ${name}’s age`,
  shortDuration: minutes => `${minutes} minutes or less`,
  noResultsTitle: 'Nothing matches yet',
  noResultsMessage:
    'Try a simpler word, such as “water” or “basket”, or fewer filters.',
  clearFilters: 'Clear search and filters',
  showOtherEnvironment: (count, environment) =>
    `Show ${count} for ages ${environment}`,

  readinessTitle: name => `Is ${name} ready?`,
  readinessTitleWithoutChild: 'Signs of readiness',
  markReadiness: 'Mark readiness',
  readiness: { ready: 'Ready', unsure: 'Unsure', not_yet: 'Not yet' },
  safety: 'Keep it safe',
  materials: 'You will need',
  preparation: 'Set it up',
  steps: 'Show your child',
  showSteps: 'Show step by step',
  purpose: 'What it’s for',
  watchFor: 'What to watch for',
  easier: 'To make it easier',
  harder: 'To go further',
  prerequisites: 'Good to offer first',
  notesTitle: name => `Notes about ${name}`,
  showMoreNotes: 'Show earlier notes',
  logObservation: 'Log observation',
  missingTitle: 'This activity isn’t here',
  missingMessage:
    'It is no longer in the library. Your notes about it are still in the journal.',

  hazardWarnings: {
    youngChild: ({ hazards, childNames }) =>
      `This has ${formatHazards(hazards)}. Keep it out of reach of ${formatList(childNames)}, who ${childNames.length > 1 ? 'are' : 'is'} under three.`,
    belowAgeWindow: ({ hazards, childNames }) =>
      `This is meant for children older than ${formatList(childNames)}, and involves ${formatHazards(hazards)}.`,
    aboveAgeWindow: ({ hazards, childNames }) =>
      `This is meant for children younger than ${formatList(childNames)}, and involves ${formatHazards(hazards)}. Read the safety notes first.`,
  },

  beforeYouBegin: 'Before you begin',
  stepPosition: (stepNumber, stepCount) => `Step ${stepNumber} of ${stepCount}`,
  previousStep: 'Previous',
  nextStep: 'Next',
};
