import { nativePrint } from '@tests/support/nativeModules/expoModules';

import { printing } from './printing';

const PDF_URI = 'file:///mock/cache/Print/1.pdf';

beforeEach(() => {
  nativePrint.printToFileAsync.mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('returns the URI of the PDF', async () => {
  expect(await printing.renderPdf('<p>Plan</p>')).toBe(PDF_URI);
});

test('sets 48 pt margins', async () => {
  await printing.renderPdf('<p>Plan</p>');

  expect(nativePrint.printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Plan</p>',
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
  });
});

test.each([undefined, {}])('rejects when the native module resolves with %j', async (result) => {
  nativePrint.printToFileAsync.mockResolvedValue(result);

  await expect(printing.renderPdf('<p>Plan</p>')).rejects.toThrow('without a uri');
});
