/** A failure with a known cause. Its `message` is written for the user and shown as it is. */
export class UserFacingError extends Error {}
