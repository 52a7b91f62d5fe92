import { openTab, pressControl } from './userActions';

export async function openComparison() {
  await openTab('Vendors');
  await pressControl(/^Compare/);
}

/** Toggles the chip `statusLabel`, "Included" or "Declined", of one item in the quote form. */
export function toggleItemStatus(itemLabel, statusLabel) {
  return pressControl(`${itemLabel}, ${statusLabel}`, 'checkbox');
}
