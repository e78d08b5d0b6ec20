import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '../../domain';
import { buildGrowthRecord } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../testing/userActions';

const renderGrowth = (growthRecord = []) =>
  renderApp({ tab: 'FamilyTab', screen: 'Growth', records: { growthRecord } });

async function saveWeight(text) {
  await enterText('Weight (kg)', text);
  await pressControl('Save');
}

test('the disclaimer shows without records', async () => {
  await renderGrowth();

  expect(screen.getByText(/not a medical assessment/)).toBeOnTheScreen();
});

test.each([1, 200])('the chart plots %d records', async recordCount => {
  await renderGrowth(
    Array.from({ length: recordCount }, (_, index) =>
      buildGrowthRecord({ date: addDays('2023-01-01', index * 7) }),
    ),
  );

  expect(
    screen.getByRole('img', {
      name: new RegExp(`Records shown: ${recordCount}\\.`),
    }),
  ).toBeOnTheScreen();
});

test('a first record without a height opens the weight chart', async () => {
  await renderGrowth();
  await pressControl('Add record');

  await saveWeight('6.5');

  expect(
    await screen.findByRole('img', { name: /^Weight chart/ }),
  ).toBeOnTheScreen();
});

test('a weight with a decimal comma is saved', async () => {
  const { server } = await renderGrowth();
  await pressControl('Add record');

  await saveWeight('6,5');

  await waitFor(() =>
    expect(server.listRecords('growthRecord')).toMatchObject([
      { weightKg: 6.5, heightCm: null },
    ]),
  );
});

test.each([
  ['6500', /between 1 kg and 50 kg/],
  ['6,5,1', /at most one comma or point/],
  ['', /a height, a weight or both/],
])('a weight of "%s" shows its error', async (text, expectedMessage) => {
  await renderGrowth();
  await pressControl('Add record');

  await saveWeight(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a date before birth is refused', async () => {
  const { services } = await renderGrowth();
  await pressControl('Add record');
  await pickDateTime(services, 'Date', '2022-11-04');

  await saveWeight('3');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This is before Mia was born.',
  );
});

test('a record dated tomorrow by a member in a later time zone can be edited', async () => {
  const { server } = await renderGrowth([
    buildGrowthRecord({ date: '2027-01-14' }),
  ]);
  await pressControl(/Jan 14, 2027/);

  await saveWeight('17');

  await waitFor(() =>
    expect(server.listRecords('growthRecord')).toMatchObject([
      { weightKg: 17 },
    ]),
  );
});

test('switching units converts what was typed', async () => {
  await renderGrowth();
  await pressControl('Add record');
  await enterText('Weight (kg)', '6.8');

  await pressControl('ft and lb', 'radio');

  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('15');
});

test('editing the weight leaves the stored height unrounded', async () => {
  const { server } = await renderGrowth([
    buildGrowthRecord({ heightCm: 101.9175 }),
  ]);
  await pressControl(/Jan 10, 2027/);

  await saveWeight('17');

  await waitFor(() =>
    expect(server.listRecords('growthRecord')).toMatchObject([
      { heightCm: 101.9175, weightKg: 17 },
    ]),
  );
});

test('a record is deleted after a confirmation', async () => {
  const { server } = await renderGrowth([buildGrowthRecord()]);
  await pressControl(/Jan 10, 2027/);

  await pressControl('Delete record');
  await pressControl('Delete');

  await waitFor(() => expect(server.listRecords('growthRecord')).toEqual([]));
});
