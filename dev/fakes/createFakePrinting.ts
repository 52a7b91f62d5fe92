import type { FileStore } from '@/platform/files';
import type { Printing } from '@/platform/system';

/** Writes the HTML itself in place of a PDF, so that what was printed can be read. */
export function createFakePrinting(files: FileStore): Printing {
  let printCount = 0;
  return {
    async renderPdf(html) {
      printCount += 1;
      const uri = files.getCacheUri(`print/${printCount}.pdf`);
      await files.writeText(uri, html);
      return uri;
    },
  };
}
