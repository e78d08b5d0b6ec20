import { DevSettings } from 'react-native';
import { createNewLogin, SAMPLE_LOGINS } from '../fakes/testLogins';
import { chooseOption } from './chooseOption';

/** What the fakes do next. The items of React Native's dev menu set these fields. */
export const controls = {
  signInResult: 'succeeds',
  storeResult: 'purchased',
};

function addMenuChoice(title, field, options) {
  DevSettings.addMenuItem(title, async () => {
    controls[field] = (await chooseOption(title, options)) ?? controls[field];
  });
}

export function addMenuItems({ billing, push }) {
  addMenuChoice('Sign-in result', 'signInResult', {
    Succeeds: 'succeeds',
    Fails: 'fails',
  });
  addMenuChoice('Purchase result', 'storeResult', {
    Purchased: 'purchased',
    Cancelled: 'cancelled',
    Refused: 'refused',
  });
  addMenuChoice('Store availability', 'storeResult', {
    Available: 'purchased',
    Unavailable: 'unavailable',
  });
  DevSettings.addMenuItem('Grant Plus', billing.grantSubscription);
  DevSettings.addMenuItem('Lapse Plus', billing.lapseSubscription);
  DevSettings.addMenuItem('Send test push', push.sendTestMessage);
}

export async function chooseLogin() {
  if (controls.signInResult === 'fails') {
    throw new Error('Sign-in failed because signInResult is "fails"');
  }
  const { owner, member, grandparent } = SAMPLE_LOGINS;
  const logins = [owner, member, createNewLogin(), grandparent];
  return chooseOption(
    'Test login',
    Object.fromEntries(logins.map(login => [login.displayName, login])),
  );
}
