import * as english from './en';

export const strings = english;

export function getErrorMessage(errorCode) {
  return strings.errors[errorCode] ?? strings.errors.unknown;
}
