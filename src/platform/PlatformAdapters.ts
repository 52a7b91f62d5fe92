import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType } from 'react';

import type { DatePickerProps, PdfViewerProps } from './components';
import type { FileStore } from './files';
import type { ImageProcessor, Pickers } from './media';
import type { HttpTransport, NetworkMonitor } from './network';
import type { Clipboard, Clock, DeviceLocale, Dialogs, Linking, Printing, Sharing } from './system';

/** A drizzle connection or transaction. Every statement is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type BuildConfig = {
  appVersion: string;
  /** The share server's address with no trailing slash, or null when links are unavailable. */
  shareApiUrl: string | null;
};

/** Everything that needs a phone. The entry point passes one implementation to `<App>`. */
export type PlatformAdapters = {
  /** Returns a connection with SQLite's defaults: no pragma set and no migration applied. */
  connectDatabase(): Promise<Database>;
  /** Returns a random UUID. */
  generateId(): string;
  hideSplashScreen(): void;
  config: BuildConfig;
  clock: Clock;
  locale: DeviceLocale;
  files: FileStore;
  pickers: Pickers;
  images: ImageProcessor;
  linking: Linking;
  clipboard: Clipboard;
  sharing: Sharing;
  printing: Printing;
  dialogs: Dialogs;
  network: NetworkMonitor;
  http: HttpTransport;
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
};
