import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPlan } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openComparison, toggleItemStatus } from '@tests/support/quoteActions';
import { fillField, pressControl } from '@tests/support/userActions';

async function startQuote(vendorName) {
  await fillField('Type the funeral home’s name', vendorName);
  await pressControl(`Add “${vendorName}”`);
}

async function savePrices(pricesByLabel) {
  for (const [label, price] of Object.entries(pricesByLabel)) await fillField(label, price);
  await pressControl('Save');
}

test('a family calls three funeral homes, fills in a missing price and chooses one', async () => {
  const context = await launchApp({ plans: [createPlan({ budgetMinorUnits: 500_000 })] });
  await openComparison();

  await startQuote('Oak Hill');
  await pressControl(/^Cremation with service/);
  await savePrices({ 'Basic services fee': '$1,200', 'Crematory fee': '400', Urn: '100' });
  await startQuote('Riverside');
  await savePrices({ 'Basic services fee': '1250', 'Crematory fee': '375' });

  // Riverside has the lower full total only because its urn was not asked.
  expect(
    screen.getByText('Oak Hill is $25 lower on matching items, but not in total'),
  ).toBeVisible();
  expect(screen.getByLabelText('Urn. Oak Hill: $100. Riverside: Not asked')).toBeVisible();
  expect(screen.getByLabelText('Full total. Oak Hill: $1,700. Riverside: $1,625')).toBeVisible();

  await startQuote('Maple');
  for (const label of ['Basic services fee', 'Crematory fee', 'Urn']) {
    await toggleItemStatus(label, 'Included');
  }
  await savePrices({ 'Package price': '1900' });
  expect(screen.getByText('No lowest quote yet')).toBeVisible();

  await pressControl(/^Riverside, Still to ask: .*urn/);
  await savePrices({ Urn: '200' });
  expect(screen.getByText('Oak Hill is $125 lower than the next')).toBeVisible();

  await pressControl('Choose a quote');
  await pressControl('Oak Hill · $1,700', 'radio');
  expect(screen.getByText('$3,300 left of your $5,000 budget')).toBeVisible();
  expect(readRows(context, 'expenses')).toEqual([]);

  await pressControl('Add to expenses');
  const [{ id: quoteId, vendorId }] = readRows(context, 'quotes');
  expect(readRows(context, 'expenses')).toMatchObject([
    { amountMinorUnits: 170_000, quoteId, vendorId },
  ]);
  expect(readRows(context, 'payments')).toEqual([]);
});
