import { LIMITS } from './limits';
import { cleanText, countCharacters, validateText } from './text';

it('accepts a note of 500 emoji', () => {
  expect(validateText('🌱'.repeat(500), LIMITS.noteLength)).toBeNull();
});

it('refuses a note of 501 emoji', () => {
  expect(validateText('🌱'.repeat(501), LIMITS.noteLength)).toBe('tooLong');
});

it('refuses a note of only whitespace', () => {
  expect(validateText(' \n ', LIMITS.noteLength)).toBe('required');
});

it('accepts an empty reflection', () => {
  expect(validateText('', LIMITS.reflectionLength)).toBeNull();
});

it('does not count surrounding whitespace', () => {
  expect(countCharacters('  a b\n')).toBe(3);
});

it('leaves commas, newlines, emoji and markup unchanged', () => {
  const note = 'One, two\n👩‍👧 <script>';
  expect(cleanText(note)).toBe(note);
});

it('removes the characters that the server cannot store', () => {
  expect(cleanText('a\0b\ud83cc\udf31')).toBe('abc');
});
