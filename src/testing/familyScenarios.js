// Options for `renderApp` that describe the signed-in user's role in a family.
import { buildFamily, buildMember, buildUser } from './records';

export const DAD_ID = 'user-2';
export const GRANDMA_ID = 'user-3';

const MEMBERS = [
  buildMember(),
  buildMember({ userId: DAD_ID }),
  buildMember({ userId: GRANDMA_ID, displayName: 'Grandma' }),
];

/** Mom, who owns a family that also has Dad and Grandma. */
export const buildOwnerScenario = familyFields => ({
  records: { family: [buildFamily(familyFields)], member: MEMBERS },
});

/** Dad, in the same family. */
export const buildMemberScenario = familyFields => ({
  ...buildOwnerScenario(familyFields),
  user: buildUser({ id: DAD_ID, displayName: 'Dad' }),
});
