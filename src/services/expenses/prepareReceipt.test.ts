import { createTestContext } from '@tests/support/createTestContext';
import { createPhotoFile } from '@tests/support/factories';
import { pickFile } from '@tests/support/pickFile';

import { prepareReceipt } from './prepareReceipt';

test.each(['camera', 'files'])(
  'a photo from %s becomes a JPEG of at most 2,000 px',
  async (source) => {
    const context = await createTestContext();

    const receipt = await prepareReceipt(
      context,
      await pickFile(context, createPhotoFile()),
      source,
    );

    expect(receipt.extension).toBe('jpg');
    expect(context.platform.images.requestedOptions).toMatchObject([{ maxLongEdge: 2000 }]);
  },
);

test('a file that is neither an image nor a PDF is refused by name and deleted', async () => {
  const context = await createTestContext();
  const file = await pickFile(context, {
    name: 'Invoice.txt',
    mimeType: 'text/plain',
    bytes: Uint8Array.of(65),
  });

  await expect(prepareReceipt(context, file, 'files')).rejects.toThrow(
    '“Invoice.txt” is not a photo or a PDF',
  );

  expect(context.platform.files.listCachePaths()).toEqual([]);
});
