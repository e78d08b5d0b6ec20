import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNewLogin, SAMPLE_LOGINS } from '../fakes/testLogins';

/**
 * What the fakes do next. The panel beside the phone's frame and the browser tests
 * set these fields through `window.previewControls`.
 */
export const controls = {
  apiUrl: 'http://127.0.0.1:8000',
  /** A key of SAMPLE_LOGINS, 'new', or a login object. */
  login: 'owner',
  keyValueStorage: AsyncStorage,
  signInResult: 'succeeds',
  photoAccess: 'granted',
  notificationAccess: 'granted',
  storeResult: 'purchased',
  events: [],
  ...window.previewControls,
};
window.previewControls = controls;

/** Records what a phone would show outside the app, such as a share sheet or a notification. */
export function logEvent(type, text) {
  controls.events.push({ type, text });
  window.parent.dispatchEvent(
    new CustomEvent('phoneevent', { detail: { type, text } }),
  );
}

export async function chooseLogin() {
  const { login, signInResult } = controls;
  if (signInResult === 'fails') {
    throw new Error('Sign-in failed because signInResult is "fails"');
  }
  if (signInResult === 'cancels') {
    return null;
  }
  return login === 'new' ? createNewLogin() : (SAMPLE_LOGINS[login] ?? login);
}
