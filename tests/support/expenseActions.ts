import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { flushUpdates, launchApp } from './launchApp';
import { fillField, openTab, pressControl } from './userActions';

/** Launches the app on `rows` and opens the Expenses tab. */
export async function launchExpenses(rows = {}, platformOptions = {}) {
  const context = await launchApp(rows, platformOptions);
  await openTab('Expenses');
  return context;
}

export async function fillNewExpense(amountText, categoryLabel) {
  await pressControl('Add expense');
  await fillField('Amount', amountText);
  await pressControl(categoryLabel, 'radio');
}

export async function addExpense(amountText, categoryLabel) {
  await fillNewExpense(amountText, categoryLabel);
  await pressControl('Save');
}

/** Names the payer in the last "Paid by" field of the form. */
export async function enterPayer(name) {
  await userEvent.press(
    screen.getAllByRole('button', { name: /^(Payment \d+ )?paid by,/i }).at(-1),
  );
  await flushUpdates();
  await fillField('Type a name', name);
  fireEvent(screen.getByLabelText('Type a name'), 'submitEditing');
  await flushUpdates();
}

/** `result` is what the picker returns: a list of files, or `'denied'`. */
export async function pickReceipt(context, sourceLabel, result) {
  context.platform.pickers.queueResult(result);
  await pressControl(/^Receipt photo or PDF/);
  await pressControl(sourceLabel);
}

export async function openWhoPaid() {
  await pressControl('Expense options');
  await pressControl('Who paid');
}
