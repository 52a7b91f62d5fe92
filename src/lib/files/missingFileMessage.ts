export const MISSING_FILE_MESSAGE = {
  title: 'This file is no longer on this phone',
  detail: 'You can add it again, or restore a backup that holds it.',
};
