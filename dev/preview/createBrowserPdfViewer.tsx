import type { InMemoryFileStore } from '@dev/fakes/createInMemoryFileStore';
import { type ComponentType, type ReactNode, useMemo } from 'react';

import type { PdfViewerProps } from '@/platform/components';

export function createBrowserPdfViewer(files: InMemoryFileStore): ComponentType<PdfViewerProps> {
  return function BrowserPdfViewer({ uri }: PdfViewerProps): ReactNode {
    const objectUrl = useMemo(
      () => URL.createObjectURL(new Blob([files.readBytes(uri)], { type: 'application/pdf' })),
      [uri],
    );
    return <iframe title="PDF" src={objectUrl} style={{ flex: 1, border: 0 }} />;
  };
}
