/** A refusal whose status and message are safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export class QuotaExceededError extends HttpError {
  override name = 'QuotaExceededError';

  constructor() {
    super(507, 'the storage quota is full');
  }
}

export class DiskFullError extends HttpError {
  override name = 'DiskFullError';

  constructor() {
    super(507, 'the storage device is full');
  }
}

export class ModifiedObjectError extends Error {
  override name = 'ModifiedObjectError';

  constructor() {
    super('the stored object failed authentication');
  }
}
