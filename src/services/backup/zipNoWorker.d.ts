// The package's `exports` names a declaration file for this entry point that it does not publish.
declare module '@zip.js/zip.js/lib/zip-no-worker.js' {
  export * from '@zip.js/zip.js';
}
