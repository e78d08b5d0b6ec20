import {
  canAddChild,
  canDeleteObservation,
  isActivityLocked,
  isChildReadOnly,
  isPlusActive,
} from './access';

const FAMILY = {
  ownerId: 'owner',
  plusActive: true,
  plusExpiresAt: '2027-02-01T00:00:00Z',
};
const EXPIRY = Date.parse(FAMILY.plusExpiresAt);

it('keeps Plus until its expiry', () => {
  expect(isPlusActive(FAMILY, EXPIRY - 1)).toBe(true);
});

it('ends Plus at its expiry without a response from the server', () => {
  expect(isPlusActive(FAMILY, EXPIRY)).toBe(false);
});

it('does not restore lapsed Plus when the clock is set back', () => {
  expect(isPlusActive({ ...FAMILY, plusActive: false }, EXPIRY - 1)).toBe(
    false,
  );
});

describe.each([
  { isFree: true, hasPlus: false, isRestricted: false },
  { isFree: false, hasPlus: true, isRestricted: false },
  { isFree: false, hasPlus: false, isRestricted: true },
])(
  'with isFree $isFree and hasPlus $hasPlus',
  ({ isFree, hasPlus, isRestricted }) => {
    it(`reports an activity as ${isRestricted ? 'locked' : 'open'}`, () => {
      expect(isActivityLocked({ isFree }, hasPlus)).toBe(isRestricted);
    });

    it(`reports a child as ${isRestricted ? 'read-only' : 'writable'}`, () => {
      expect(isChildReadOnly({ freeSlot: isFree }, hasPlus)).toBe(isRestricted);
    });
  },
);

it.each([
  [0, false, true],
  [1, false, false],
  [1, true, true],
])(
  'with %i children and hasPlus %s, canAddChild is %s',
  (childCount, hasPlus, expected) => {
    expect(canAddChild(Array(childCount).fill({}), hasPlus)).toBe(expected);
  },
);

it('lets only the author and the owner delete a note', () => {
  const userIds = ['author', 'owner', 'member'].filter(userId =>
    canDeleteObservation({ authorId: 'author' }, userId, FAMILY),
  );
  expect(userIds).toEqual(['author', 'owner']);
});
