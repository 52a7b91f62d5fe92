import { createTestContext } from '@tests/support/createTestContext';
import { createPdfFile } from '@tests/support/factories';

import { shareNamedCopy } from './shareNamedCopy';

function createTitledFile({ platform }) {
  const uri = platform.files.getPrivateUri('documents/1.pdf');
  return { title: '../Dad’s will', uri, mimeType: 'application/pdf' };
}

test('shares the same bytes under a legal, readable name', async () => {
  const context = await createTestContext();
  const file = createTitledFile(context);
  const { bytes } = createPdfFile();
  context.platform.files.writeBytes(file.uri, bytes);

  await shareNamedCopy(context, file);

  expect(context.platform.sharing.sharedFiles).toMatchObject([
    { fileName: '-Dad’s will.pdf', bytes },
  ]);
});

test('says when the file is missing', async () => {
  const context = await createTestContext();

  await expect(shareNamedCopy(context, createTitledFile(context))).rejects.toThrow(
    'is no longer on this phone',
  );
});
