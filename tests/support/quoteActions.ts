import { screen, userEvent, within } from '@testing-library/react-native';

import { flushUpdates } from './launchApp';
import { openTab, press } from './userActions';

export async function openComparison() {
  await openTab('Vendors');
  await press(/^Compare/);
}

/** Toggles the chip `statusLabel`, "Included" or "Declined", of one item in the quote form. */
export async function toggleItemStatus(itemLabel, statusLabel) {
  const item = within(screen.getByTestId(`quote-item-${itemLabel}`));
  await userEvent.press(item.getByRole('checkbox', { name: statusLabel }));
  await flushUpdates();
}
