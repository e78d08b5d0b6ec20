import { isInviteCodeComplete, normalizeInviteCode } from './inviteCode';

it.each(['k7m2qx', ' K7M 2QX\n', 'k7m-2qx', 'K7M–2QX'])(
  'reads %j as K7M2QX',
  text => {
    expect(normalizeInviteCode(text)).toBe('K7M2QX');
  },
);

it('does not count separators toward a complete code', () => {
  expect(isInviteCodeComplete('K7M-2Q')).toBe(false);
});
