import { randomUUID } from 'expo-crypto';

/** The members of the sample family that the dev server loads. */
export const SAMPLE_LOGINS = {
  owner: { subject: 'sample-owner', displayName: 'Mom', provider: 'google' },
  member: { subject: 'sample-member', displayName: 'Dad', provider: 'google' },
  grandparent: {
    subject: 'sample-grandparent',
    displayName: 'Grandma',
    provider: 'google',
  },
};

export function createNewLogin() {
  return { subject: randomUUID(), displayName: 'New parent' };
}
