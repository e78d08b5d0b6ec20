// PostgreSQL stores neither NUL nor the unpaired surrogate of a split emoji.
const UNSTORABLE_CODE_POINT = /^[\0\ud800-\udfff]$/;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

/** Returns `text` as the server stores it. */
export const cleanText = text =>
  Array.from(text)
    .filter(codePoint => !UNSTORABLE_CODE_POINT.test(codePoint))
    .join('')
    .trim();

/** Counts Unicode code points after trimming, as the server does. */
export const countCharacters = text => Array.from(cleanText(text)).length;

/** Returns 'required', 'tooLong', or null when the length is within `limit`. */
export function validateText(text, limit) {
  const characterCount = countCharacters(text);
  if (characterCount < limit.min) {
    return 'required';
  }
  return characterCount > limit.max ? 'tooLong' : null;
}

/** Removes the differences that search ignores: case, accents and apostrophe style. */
function normalizeSearchText(text) {
  // The first search visits every note, and most notes need none of the replacements.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

export const parseSearchTerms = query =>
  normalizeSearchText(query ?? '')
    .split(/\s+/)
    .filter(Boolean);

/** Returns a function that normalizes `getText(record)` once per record object. */
export function createSearchTextCache(getText) {
  const searchTexts = new WeakMap();
  return record => {
    if (!searchTexts.has(record)) {
      searchTexts.set(record, normalizeSearchText(getText(record)));
    }
    return searchTexts.get(record);
  };
}
