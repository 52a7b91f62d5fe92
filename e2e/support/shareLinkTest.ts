import { createSamplePdf } from '../../dev/sampleData/sampleFiles';
import { startStandInShareServer } from '../../dev/shareServer/startStandInShareServer';
import { test as previewTest } from './previewTest';

export const PDF_FILE = {
  name: 'Death certificate.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(createSamplePdf('Death certificate')),
};

/** Adds the `shareServer` fixture, a stand-in share server. */
export const test = previewTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern here.
  shareServer: async ({}, provideFixture) => {
    const server = await startStandInShareServer();
    await provideFixture(server);
    await server.close();
  },
});

/** Adds `PDF_FILE` as a document, which opens its details. */
export async function addPdfDocument(app) {
  await app.openTab('Documents');
  await app.pressControl('Add document');
  await app.pickFiles('Files', [PDF_FILE]);
}
