export const INVITE_CODE_LENGTH = 6;

// Includes the dashes that smart punctuation substitutes for a hyphen.
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export const normalizeInviteCode = text =>
  text.replace(SEPARATORS, '').toUpperCase();

export const isInviteCodeComplete = text =>
  normalizeInviteCode(text).length === INVITE_CODE_LENGTH;
