import { openTab, press } from './userActions';

export async function openComparison() {
  await openTab('Vendors');
  await press(/^Compare/);
}

/** Toggles the chip `statusLabel`, "Included" or "Declined", of one item in the quote form. */
export function toggleItemStatus(itemLabel, statusLabel) {
  return press(`${itemLabel}, ${statusLabel}`, 'checkbox');
}
