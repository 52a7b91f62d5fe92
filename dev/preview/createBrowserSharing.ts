import type { InMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';

import type { Sharing } from '@/platform/system';

import { showPhoneAction } from './showBrowserDialog';

const HTML_FIRST_BYTE = '<'.charCodeAt(0);

/** A download stands in for the share sheet and the system viewer. */
export function createBrowserSharing(files: InMemoryFileStore): Sharing {
  async function downloadFile(uri: string, mimeType: string): Promise<void> {
    const bytes = files.readBytes(uri);
    const fileName = uri.slice(uri.lastIndexOf('/') + 1);
    // The fake printer writes HTML where a phone writes a PDF.
    const isPrintedHtml = mimeType === 'application/pdf' && bytes[0] === HTML_FIRST_BYTE;

    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([bytes])),
      download: isPrintedHtml ? `${fileName}.html` : fileName,
    }).click();
  }

  return {
    shareText: (text) => showPhoneAction('A phone opens the share sheet with', text),
    shareFile: downloadFile,
    viewFile: downloadFile,
  };
}
