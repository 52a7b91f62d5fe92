import { createTestContext, readRows } from '@tests/support/createTestContext';
import { createPdfFile, createPhotoFile, PLAN_ID } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { pickFile } from '@tests/support/pickFile';

import { getImageScale } from '@/lib/files/getImageScale';

import { importDocuments } from './importDocuments';

let context;
let files;

beforeEach(async () => {
  context = await createTestContext();
  files = context.platform.files;
});

afterEach(() => jest.restoreAllMocks());

async function pickAndImport(filesToPick, source = 'files') {
  const pickedFiles = await Promise.all(filesToPick.map((file) => pickFile(context, file)));
  return importDocuments(context, { planId: PLAN_ID, source, files: pickedFiles });
}

/** Makes each copy into `directory` reject after it has created the file. */
function failCopiesInto(directory) {
  const { copyFile } = files;
  jest.spyOn(files, 'copyFile').mockImplementation(async (sourceUri, destinationUri) => {
    await copyFile(sourceUri, destinationUri);
    if (destinationUri.includes(`/${directory}/`)) throw new Error('no space left on device');
  });
}

test('stores a PDF unchanged', async () => {
  const pdf = createPdfFile();

  await pickAndImport([pdf]);

  const [document] = readRows(context, 'documents');
  expect(files.readBytes(files.getPrivateUri(document.localPath))).toEqual(pdf.bytes);
  expect(document).toMatchObject({ mimeType: 'application/pdf', sizeBytes: pdf.bytes.length });
});

test.each([
  ['Policy 2019/44.pdf', 'Policy 2019/44'],
  ['../../Deed.pdf', '../../Deed'],
  ['100% "final" #2?.PDF', '100% "final" #2?'],
  ['Acta de defuncio\u0301n.pdf', 'Acta de defunción'],
  ['死亡診断書.pdf', '死亡診断書'],
  ['Line\nbreak\0.pdf', 'Line break'],
  ['Scan 2027.05.01', 'Scan 2027.05.01'],
  [`${'a'.repeat(300)}.pdf`, 'a'.repeat(300)],
  ['.pdf', 'Document'],
  [null, 'Document'],
])('stores the file %j under a generated name', async (name, expectedTitle) => {
  await pickAndImport([createPdfFile({ name })]);

  expect(readRows(context, 'documents')).toMatchObject([
    { title: expectedTitle, localPath: expect.stringMatching(/^documents\/[\da-f-]{36}\.pdf$/) },
  ]);
});

test('stores a photo with a thumbnail', async () => {
  await pickAndImport([createPhotoFile()], 'camera');

  const [{ localPath, thumbnailPath }] = readRows(context, 'documents');
  expect(files.listPrivatePaths()).toEqual([localPath, thumbnailPath]);
});

test.each([
  ['a scrolling screenshot', { width: 1080, height: 11_000 }, 1],
  ['a 12-megapixel photo', { width: 4032, height: 3024 }, 1],
  ['a 50-megapixel photo', { width: 8192, height: 6144 }, 0.5],
])('scales %s of %j by %d', async (_description, size, expectedScale) => {
  await pickAndImport([createPhotoFile()], 'library');

  const [sizeLimits] = context.platform.images.requestedOptions;
  expect(getImageScale(size, sizeLimits)).toBe(expectedScale);
});

test('stores an image format that the phone cannot decode unchanged', async () => {
  const bytes = Uint8Array.of(1, 2, 3);

  await pickAndImport([{ name: 'Deed.djvu', mimeType: 'image/vnd.djvu', bytes }]);

  const [{ localPath }] = readRows(context, 'documents');
  expect(files.readBytes(files.getPrivateUri(localPath))).toEqual(bytes);
});

test('numbers the photos of a batch', async () => {
  await pickAndImport([createPhotoFile(), createPhotoFile()], 'library');

  expect(readRows(context, 'documents').map(({ title }) => title)).toEqual([
    'Photo 1, Jan 7, 2027',
    'Photo 2, Jan 7, 2027',
  ]);
});

test('stores an image whose thumbnail cannot be made', async () => {
  await pickAndImport([{ name: 'Card.gif', mimeType: 'image/gif', bytes: Uint8Array.of(1) }]);

  expect(readRows(context, 'documents')).toMatchObject([{ title: 'Card', thumbnailPath: null }]);
});

test('leaves nothing in the cache', async () => {
  await pickAndImport([createPdfFile(), createPhotoFile()]);

  expect(files.listCachePaths()).toEqual([]);
});

test('adds the files that follow a refused one', async () => {
  await pickAndImport([
    createPdfFile({ bytes: new Uint8Array() }),
    createPdfFile({ name: 'Deed.pdf' }),
  ]);

  expect(readRows(context, 'documents')).toMatchObject([{ title: 'Deed' }]);
});

test('adds the document when the picker copy cannot be deleted', async () => {
  jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('file is busy'));

  const result = await pickAndImport([createPhotoFile()]);

  expect(result).toEqual({ documentIds: [expect.any(String)], failureMessages: [] });
});

describe.each([
  ['measuring', () => jest.spyOn(files, 'getSizeBytes').mockReturnValue(null)],
  [
    'encoding',
    () =>
      jest
        .spyOn(context.platform.images, 'encodeJpeg')
        .mockRejectedValue(new Error('out of memory')),
  ],
  ['copying the file', () => failCopiesInto('documents')],
  ['copying the thumbnail', () => failCopiesInto('thumbnails')],
  ['the transaction', () => failWrites(context)],
])('when %s fails', (_step, injectFailure) => {
  test('names the file', async () => {
    injectFailure();

    const { failureMessages } = await pickAndImport([createPhotoFile({ name: 'Deed.jpg' })]);

    expect(failureMessages).toEqual([expect.stringContaining('“Deed.jpg” could not be')]);
  });

  test('leaves no row and no file', async () => {
    injectFailure();

    await pickAndImport([createPhotoFile()]);

    expect(readRows(context, 'documents')).toEqual([]);
    expect([...files.listPrivatePaths(), ...files.listCachePaths()]).toEqual([]);
  });
});
