const { MAX_MEMBER_COUNT } = require('../../../src/domain/limits');
const { addMember, createFamily } = require('../../support/api');
const { scrollToText, signInAs, tapTab } = require('../steps');

async function createRecords() {
  const records = await createFamily();
  for (let index = 1; index < MAX_MEMBER_COUNT; index += 1) {
    await addMember(records.family, `Caregiver ${index}`);
  }
  return records;
}

/** A family with `MAX_MEMBER_COUNT` members. */
const fullFamily = {
  createRecords,
  states: {
    'Family-full': [
      signInAs('owner'),
      tapTab('Family'),
      scrollToText('the most it can hold'),
    ],
  },
};

module.exports = { fullFamily };
