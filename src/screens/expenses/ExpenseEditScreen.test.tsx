import { fireEvent, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { addExpense, fillNewExpense, launchExpenses } from '@tests/support/expenseActions';
import { createExpense, createQuote, createVendor } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { flushUpdates, launchApp } from '@tests/support/launchApp';
import { fillField, pressControl } from '@tests/support/userActions';

describe('a new expense', () => {
  test('takes four taps from the Dashboard and is paid by default', async () => {
    const context = await launchApp();

    await pressControl(/^Expenses,/);
    await pressControl('Add expense');
    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
    await fillField('Amount', '$4,100');
    await pressControl('Venue', 'radio');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([
      { amountMinorUnits: 410_000, category: 'venue', date: TODAY },
    ]);
    expect(readRows(context, 'payments')).toMatchObject([
      { amountMinorUnits: 410_000, personId: null, date: TODAY },
    ]);
  });

  test('names each missing field', async () => {
    await launchExpenses();

    await pressControl('Add expense');
    await pressControl('Save');

    expect(screen.getByText('Enter an amount.')).toBeVisible();
    expect(screen.getByText('Choose a category.')).toBeVisible();
  });

  test('with an ambiguous amount shows the cause and keeps the text', async () => {
    await launchExpenses();

    await addExpense('1.234', 'Venue');

    expect(screen.getByText(/can be read in two ways/)).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.234');
  });

  test('is written once on a double tap', async () => {
    const context = await launchExpenses();
    await fillNewExpense('300', 'Flowers');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(readRows(context, 'expenses')).toHaveLength(1);
  });

  test('keeps its text when the write fails', async () => {
    const context = await launchExpenses();
    const restoreWrites = failWrites(context);

    await addExpense('300', 'Flowers');
    restoreWrites();

    expect(context.platform.dialogs.getOpenDialog().title).toBe('This could not be saved');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
  });
});

describe('a saved expense', () => {
  const vendor = createVendor();

  test('loses its typed payee when a vendor is picked', async () => {
    const context = await launchExpenses({
      vendors: [vendor],
      expenses: [createExpense({ payee: 'Hall' })],
    });

    await pressControl(/^Hall/);
    await pressControl(/^Payee/);
    await pressControl(vendor.name, 'radio');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([{ payee: null, vendorId: vendor.id }]);
  });

  test('loses its vendor when a payee is typed', async () => {
    const context = await launchExpenses({
      vendors: [vendor],
      expenses: [createExpense({ vendorId: vendor.id })],
    });

    await pressControl(/^Oak Hill Chapel/);
    await pressControl(/^Payee/);
    await fillField('Type a name or find a vendor', 'Hall');
    await pressControl('Use “Hall”');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([{ payee: 'Hall', vendorId: null }]);
  });

  test('stays linked to its quote after an edit', async () => {
    const quote = createQuote(vendor);
    const context = await launchExpenses({
      vendors: [vendor],
      quotes: [quote],
      expenses: [createExpense({ vendorId: vendor.id, quoteId: quote.id })],
    });

    await pressControl(/^Oak Hill Chapel/);
    await fillField('Note', 'Invoice 12');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([
      { note: 'Invoice 12', quoteId: quote.id },
    ]);
  });

  test('closes without a question when nothing changed', async () => {
    await launchExpenses({ expenses: [createExpense()] });

    await pressControl(/^Flowers, \$300\.00/);
    await pressControl('Close');

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
