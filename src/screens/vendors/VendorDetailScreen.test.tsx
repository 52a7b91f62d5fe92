import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createExpense, createQuote, createVendor } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

const vendor = createVendor({ phone: '202-555-0143' });

async function launchVendor(rows = {}) {
  const context = await launchApp({ vendors: [vendor], ...rows });
  await openTab('Vendors');
  await pressControl('Oak Hill Chapel, Funeral home');
  return context;
}

test('lists only the expenses of this vendor', async () => {
  await launchVendor({
    expenses: [createExpense({ vendorId: vendor.id }), createExpense({ amountMinorUnits: 700 })],
  });

  expect(screen.getByText('$300.00')).toBeVisible();
  expect(screen.queryByText('$7.00')).toBeNull();
});

test('offers to copy the number when the call cannot start', async () => {
  const context = await launchVendor();
  context.platform.linking.unsupportedSchemes.push('tel');

  await pressControl('Call Oak Hill Chapel');
  await pressDialogButton(context, 'Copy number');

  expect(context.platform.clipboard.text).toBe('202-555-0143');
});

test('dials a pasted number after an edit', async () => {
  const { platform } = await launchVendor();
  await pressControl('Edit details');
  await fillField('Phone', '\u202D+1 (202) 555-0199\u202C');
  await pressControl('Save');

  await pressControl('Call Oak Hill Chapel');

  expect(platform.linking.openedUrls).toEqual(['tel:+12025550199']);
});

test('an edit without a name shows an error and saves nothing', async () => {
  const context = await launchVendor();
  await pressControl('Edit details');
  await fillField('Name', ' ');

  await pressControl('Save');

  expect(screen.getByText('Enter a name for this vendor.')).toBeVisible();
  expect(readRows(context, 'vendors')).toEqual([vendor]);
});

test('deleting names the quotes that go and the expenses that stay', async () => {
  const context = await launchVendor({
    quotes: [createQuote(vendor)],
    expenses: [createExpense({ vendorId: vendor.id })],
  });

  await pressControl('Vendor options');
  await pressControl('Delete vendor');
  expect(context.platform.dialogs.getOpenDialog().message).toMatch(
    /1 price quote will be deleted\. 1 expense will stay/,
  );
  await pressDialogButton(context, 'Delete');

  expect(screen.getByText('No vendors yet')).toBeVisible();
});
