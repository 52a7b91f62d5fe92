export type Clock = {
  getNow(): Date;
};

export type DeviceLocale = {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  currencyCode: string | null;
  decimalSeparator: string;
};

export type Linking = {
  /** A hint only: it can be false on a working phone. Never rejects. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app opens `url`. On iOS, cancelling the call prompt may reject or hang. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
};

export type Clipboard = {
  copyText(text: string): Promise<void>;
};

/** The share sheet does not report whether the user sent anything or cancelled. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** The recipient sees the file name in `uri`. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens the system viewer, or the share sheet when the device has no viewer for `mimeType`. */
  viewFile(uri: string, mimeType: string): Promise<void>;
};

export type Printing = {
  /**
   * Renders `html` as a US Letter PDF in the cache and returns its URI. `html` must declare
   * `@page { margin: 48pt }`, which Android reads; the adapter sets the same margin on iOS.
   */
  renderPdf(html: string): Promise<string>;
};

type DialogButton<Value extends string> = {
  value: Value;
  label: string;
  style?: 'cancel' | 'destructive';
};

export type DialogRequest<Value extends string> = {
  title: string;
  message?: string;
  /** One to three buttons, which is Android's limit. */
  buttons: DialogButton<Value>[];
};

export type Dialogs = {
  /** Shows the system alert. Resolves with the pressed button's `value`, or null when dismissed. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
};
