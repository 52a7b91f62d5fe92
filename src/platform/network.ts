export type NetworkMonitor = {
  /** Resolves true only when the device is known to have no connection. Never rejects. */
  isOffline(): Promise<boolean>;
  /** Calls `listener` when a connection returns. Returns the function that unsubscribes. */
  addReconnectListener(listener: () => void): () => void;
};

export type HttpResponse = { status: number; body: string };

type UploadRequest = {
  url: string;
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress(sentBytes: number, totalBytes: number): void;
};

/** Both methods resolve for any HTTP status, reject on a network error, and have no timeout. */
export type HttpTransport = {
  /** Streams a multipart POST with the fields `file` and `mimeType`. May ignore an early abort. */
  uploadFile(request: UploadRequest): Promise<HttpResponse>;
  sendDelete(url: string, signal: AbortSignal): Promise<HttpResponse>;
};
