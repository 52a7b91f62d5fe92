export const UPLOAD_REMOTE_PATH = 'remote-upload';

/**
 * Returns an `HttpTransport` whose server holds `remotePaths`. `receiveReply` is a method of its
 * own, so that a reply can be lost after the server has acted.
 */
export function createInMemoryTransport(initialRemotePaths) {
  const transport = {
    remotePaths: new Set(initialRemotePaths),
    receiveReply: async (status, body = '') => ({ status, body }),
    uploadFile() {
      const share = {
        remotePath: UPLOAD_REMOTE_PATH,
        url: 'https://share.example/s/upload',
        expiresAt: '2027-02-06T12:00:00.000Z',
      };
      transport.remotePaths.add(share.remotePath);
      return transport.receiveReply(201, JSON.stringify(share));
    },
    sendDelete(url) {
      const wasDeleted = transport.remotePaths.delete(url.split('/').pop());
      return transport.receiveReply(wasDeleted ? 204 : 404);
    },
  };
  return transport;
}
