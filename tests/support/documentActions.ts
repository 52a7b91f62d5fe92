import { flushUpdates, launchApp } from './launchApp';
import { writePrivateFile } from './shareLinkContext';
import { openTab, pressControl } from './userActions';

/** On the Documents tab, adds `pickResult` (files, or `'denied'`) from the source `sourceLabel`. */
export async function addDocuments(context, pickResult, sourceLabel = 'Files') {
  context.platform.pickers.queueResult(pickResult);
  await pressControl('Add document');
  await pressControl(sourceLabel);
  await flushUpdates();
}

/** Launches the app with `document`, its file and other `rows`, and opens the document. */
export async function launchWithOpenDocument(document, rows = {}) {
  const context = await launchApp({ documents: [document], ...rows });
  writePrivateFile(context, document.localPath);
  await openTab('Documents');
  await pressControl(new RegExp(`^${document.title},`));
  return context;
}
