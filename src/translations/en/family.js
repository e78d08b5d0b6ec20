import { formatCount } from './formatCount';

export const family = {
  title: 'Family',
  summary: (childCount, memberCount) =>
    childCount === 0
      ? formatCount(memberCount, 'member')
      : `${formatCount(childCount, 'child', 'children')} · ${formatCount(memberCount, 'member').replace(' ', '\u00A0')}`,

  children: 'Children',
  profile: 'Profile',
  openProfile: name => `${name}’s profile`,
  growth: 'Growth',
  openGrowth: name => `${name}’s growth`,

  members: 'Members',
  ownName: name => `${name} (you)`,
  owner: 'Owner',
  joined: date => `Joined ${date}`,
  manageMember: name => `Manage ${name}`,

  makeOwner: 'Make owner',
  transferTitle: name => `Make ${name} the owner?`,
  transferMessage: name =>
    `${name} will manage the members, the invite code and Plus. You stay as a member, and only they can hand it back.`,
  transferPlus:
    'Plus stays with the family. Whoever subscribed is billed until they cancel in their app store.',
  transferred: name => `${name} is now the owner`,

  remove: 'Remove from family',
  removeTitle: name => `Remove ${name}?`,
  removeMessage: name =>
    `${name} loses access right away. Their notes stay, shown as “Former member”, and your invite code changes.`,
  removed: name => `${name} was removed`,

  invite: 'Invite',
  inviteTitle: 'Invite someone',
  inviteDescription:
    'A partner, grandparent or sitter can join with this code.',
  spellCode: characters => `Invite code ${characters.join(' ')}`,
  validUntil: (date, time) => `Works until ${date} at ${time}`,
  validUntilFormat: 'MMMM D',
  shareCode: 'Share code',
  copyCode: 'Copy',
  invitation: (familyName, code, validUntil) =>
    `Join “${familyName}” on Little Shelf. Sign in, choose “Join with code” and enter ${code}. ${validUntil}.`,
  newCode: 'New code',
  regenerate: 'Make a new code',
  regenerateTitle: 'Make a new code?',
  regenerateMessage:
    'The current code will stop working. Everyone who has already joined stays in the family.',
  expiredForOwner:
    'Your last code has expired. A new one works for seven days.',
  expiredForMember: (ownerName = 'the owner') =>
    `The last code has expired. Ask ${ownerName} to make a new one.`,
  full: memberCount =>
    `Your family has ${memberCount} members, the most it can hold. Someone can join once a member leaves.`,

  leave: 'Leave family',
  leaveTitle: familyName => `Leave “${familyName}”?`,
  leaveMessage:
    'Its records will be cleared from this phone. Your notes stay with the family, shown as “Former member”.',
  confirmLeave: 'Leave',
  deleteTitle: familyName => `Leave and delete “${familyName}”?`,
  deleteMessage:
    'You’re its only member, so every profile, note, photo and record is deleted when you leave. It can’t be undone.',
  confirmDelete: 'Delete family and leave',
  chooseOwner: 'Who becomes the owner?',
  unsentChanges:
    'Some of what you wrote on this phone hasn’t reached your family yet, and will be lost.',
  billingTitle: 'Cancel Plus separately',
  billingMessage:
    'If you pay for Plus, billing continues until you cancel it in your app store’s subscription settings.',
};
