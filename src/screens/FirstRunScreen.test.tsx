import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { fillField, pickDate, pressControl } from '@tests/support/userActions';

test('a blank name becomes "My plan"', async () => {
  await launchApp({ plans: [] });

  await fillField('Plan name', '   ');
  await pressControl('Continue');

  expect(screen.getByRole('heading', { name: 'My plan' })).toBeVisible();
});

test('saves the name and the date of death', async () => {
  const context = await launchApp({ plans: [] });

  await fillField('Plan name', 'For Mom');
  await pickDate('Date of death', '2027-01-06');
  await pressControl('Continue');

  expect(readRows(context, 'plans')).toMatchObject([
    { name: 'For Mom', dateOfDeath: '2027-01-06' },
  ]);
});

test('rejects a future date of death', async () => {
  const context = await launchApp({ plans: [] });

  await pickDate('Date of death', '2027-01-08');
  await pressControl('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('The date of death cannot be in the future.');
  expect(readRows(context, 'plans')).toEqual([]);
});

test('planning ahead drops a date of death picked earlier', async () => {
  const context = await launchApp({ plans: [] });

  await pickDate('Date of death', '2027-01-06');
  await pressControl('I’m planning ahead', 'radio');
  await pressControl('Continue');

  expect(readRows(context, 'plans')).toMatchObject([{ planningAhead: true, dateOfDeath: null }]);
});

test.each([
  ['EUR', 'EUR'],
  [null, 'USD'],
])('a device currency of %s gives a plan in %s', async (currencyCode, expected) => {
  const locale = { languageTag: 'en-IE', currencyCode, decimalSeparator: '.' };
  const context = await launchApp({ plans: [] }, { locale });

  await pressControl('Continue');

  expect(readRows(context, 'plans')).toMatchObject([{ currency: expected }]);
});

test('is not shown again after a restart', async () => {
  const context = await launchApp({ plans: [] });
  await pressControl('Continue');

  await restartApp(context);

  expect(screen.getByRole('heading', { name: 'My plan' })).toBeVisible();
});
