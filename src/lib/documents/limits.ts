/** The largest document, measured on the stored file. The app and the share server both read it. */
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;
