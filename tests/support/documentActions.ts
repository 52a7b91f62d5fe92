import { createPdfFile } from './factories';
import { flushUpdates, launchApp } from './launchApp';
import { openTab, press } from './userActions';

/** Returns `file` as a picker returns it: a copy in the cache. */
export async function pickFile({ platform }, file) {
  platform.pickers.queueResult([file]);
  const { files } = await platform.pickers.pickFiles();
  return files[0];
}

/** On the Documents tab, adds `pickResult` (files, or `'denied'`) from the source `sourceLabel`. */
export async function addDocuments(context, pickResult, sourceLabel = 'Files') {
  context.platform.pickers.queueResult(pickResult);
  await press('Add document');
  await press(sourceLabel);
  await flushUpdates();
}

export function writePrivateFile({ platform: { files } }, path, bytes = createPdfFile().bytes) {
  files.writeBytes(files.getPrivateUri(path), bytes);
}

/** Launches the app with `document`, its file and other `rows`, and opens the document. */
export async function launchWithOpenDocument(document, rows = {}) {
  const context = await launchApp({ documents: [document], ...rows });
  writePrivateFile(context, document.localPath);
  await openTab('Documents');
  await press(new RegExp(`^${document.title},`));
  return context;
}
