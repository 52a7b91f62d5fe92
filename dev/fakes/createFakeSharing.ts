import type { Sharing } from '@/platform/system';

import type { InMemoryFileStore } from './createInMemoryFileStore';

type ReceivedFile = { fileName: string; mimeType: string; bytes: Uint8Array };

export type FakeSharing = Sharing & {
  sharedTexts: string[];
  sharedFiles: ReceivedFile[];
  viewedFiles: ReceivedFile[];
};

export function createFakeSharing(files: InMemoryFileStore): FakeSharing {
  function receiveFile(uri: string, mimeType: string): ReceivedFile {
    return { fileName: uri.slice(uri.lastIndexOf('/') + 1), mimeType, bytes: files.readBytes(uri) };
  }

  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    viewedFiles: [],
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async shareFile(uri, mimeType) {
      sharing.sharedFiles.push(receiveFile(uri, mimeType));
    },
    async viewFile(uri, mimeType) {
      sharing.viewedFiles.push(receiveFile(uri, mimeType));
    },
  };
  return sharing;
}
