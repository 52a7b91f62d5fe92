import { screen } from '@testing-library/react-native';

import { renderApp, waitUntil } from './launchApp';
import { fillField, openTab, pressControl, pressDialogButton } from './userActions';

export function waitForText(text) {
  return waitUntil(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export async function openDocument({ title }) {
  await openTab('Documents');
  await pressControl(new RegExp(`^${title},`));
}

/** Launches the app on a context of `createShareContext` and opens its first document. */
export async function launchAtDocument(context) {
  await renderApp(context.platform);
  await openDocument(context.document);
}

export async function launchAtSettingsPage(context, rowLabel) {
  await renderApp(context.platform);
  await pressControl('Settings');
  await pressControl(new RegExp(`^${rowLabel}`));
}

export async function revokeLink(context, buttonLabel = 'Revoke link') {
  await pressControl(buttonLabel);
  await pressDialogButton(context, 'Revoke');
}

export async function submitErase(confirmation = 'ERASE') {
  await fillField('Type ERASE', confirmation);
  await pressControl('Erase everything');
}
