/** The subdirectories of the private directory that hold the user's files. */
export const PRIVATE_DIRECTORIES = ['documents', 'receipts', 'thumbnails'] as const;

export type PrivateDirectory = (typeof PRIVATE_DIRECTORIES)[number];
