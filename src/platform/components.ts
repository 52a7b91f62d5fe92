/**
 * The picker is open while it is mounted: a dialog on Android, a sheet with Done on iOS.
 * It calls either `onConfirm` or `onCancel` once, and the parent then unmounts it.
 */
export type DatePickerProps = {
  mode: 'date' | 'time';
  /** The name of the field, such as "Due date". */
  label: string;
  initialValue: Date;
  maximumDate?: Date;
  /** Only the local date parts (`date` mode) or local time parts (`time` mode) are meaningful. */
  onConfirm(value: Date): void;
  onCancel(): void;
};

/** Fills its parent. Mount one at a time, on a screen that holds no unsaved edits. */
export type PdfViewerProps = {
  uri: string;
  password?: string;
  onError(cause: 'locked' | 'unreadable'): void;
};
