import { sendHttpRequest } from '@dev/fakes/sendHttpRequest';
import { readRows } from '@tests/support/createTestContext';
import { createPdfFile } from '@tests/support/factories';
import { renderApp } from '@tests/support/launchApp';
import { launchAtDocument, revokeLink, waitForText } from '@tests/support/shareLinkActions';
import { createShareContext, getUrlStatus } from '@tests/support/shareLinkContext';
import { fillField, openTab, pressControl } from '@tests/support/userActions';

async function addDocumentWithTags(context, file, tagsText) {
  context.platform.pickers.queueResult([file]);
  await openTab('Documents');
  await pressControl('Add document');
  await pressControl('Files');
  await pressControl('Edit details');
  await fillField('Tags', tagsText);
  await pressControl('Save');
}

test('check 9: the copied link opens the PDF until it is revoked', async () => {
  const pdfFile = createPdfFile();
  const context = await createShareContext({ documents: [] });
  await renderApp(context.platform);
  await addDocumentWithTags(context, pdfFile, 'legal, original');

  await pressControl('Create link');
  await waitForText('Link copied');
  const url = context.platform.clipboard.text;
  const response = await sendHttpRequest(url);

  expect(response.headers['content-type']).toBe('application/pdf');
  expect(response.bytes).toEqual(Buffer.from(pdfFile.bytes));

  await revokeLink(context);
  await waitForText('Link revoked');

  expect(await getUrlStatus(url)).toBe(404);
});

test('check 10: offline, Create link asks for a connection and records no link', async () => {
  const context = await createShareContext();
  context.platform.network.setOffline(true);
  await launchAtDocument(context);

  await pressControl('Create link');

  await waitForText('Needs internet connection');
  expect(readRows(context, 'shareLinks')).toEqual([]);
});
