import {
  combineReflectionTexts,
  getInitialReflectionDraft,
} from './reflections';

describe('combineReflectionTexts', () => {
  test.each([
    ['Calm.', 'Busy.', 'Calm.\n\nBusy.'],
    ['Calm.', 'Calm. And wet.', 'Calm. And wet.'],
    ['Calm.', 'Calm.', 'Calm.'],
    ['', 'Busy.', 'Busy.'],
  ])('combines %j and %j as %j', (firstText, secondText, expectedText) => {
    expect(combineReflectionTexts(firstText, secondText)).toBe(expectedText);
  });
});

describe('getInitialReflectionDraft', () => {
  const conflict = {
    id: 'operation-1',
    remoteText: 'Remote.',
    localText: 'Local.',
  };

  test('keeps the baseText of a draft that is older than the reflection', () => {
    const draft = { text: 'Draft.', baseText: 'Old.' };

    expect(
      getInitialReflectionDraft({ reflection: { text: 'New.' }, draft }),
    ).toEqual(draft);
  });

  test('replaces the rejected text with a draft that revises it', () => {
    const draft = { text: 'Revised.', baseText: 'Local.' };

    expect(getInitialReflectionDraft({ conflict, draft }).text).toBe(
      'Remote.\n\nRevised.',
    );
  });

  test('appends a draft that is unrelated to the rejected text', () => {
    const draft = { text: 'Draft.', baseText: '' };

    expect(getInitialReflectionDraft({ conflict, draft }).text).toBe(
      'Remote.\n\nLocal.\n\nDraft.',
    );
  });

  test('does not combine the same conflict twice', () => {
    const draft = {
      text: 'Remote and local.',
      baseText: 'Remote.',
      conflictId: conflict.id,
    };

    expect(getInitialReflectionDraft({ conflict, draft })).toEqual(draft);
  });
});
