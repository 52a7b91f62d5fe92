import { execSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';

import { checkNativeBundles } from './checkNativeBundles';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

// `--clear` is needed because Metro's cache does not notice a change in an inlined .md or .sql file.
function runExpoExport(options: string): void {
  execSync(`expo export --clear ${options}`, {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

function exportNative(): void {
  runExpoExport('--platform ios --platform android --source-maps --output-dir dist/native');
  checkNativeBundles('dist/native');
}

// Expo writes only inside the project that it exports, which is dev/.
function exportPreview(): void {
  runExpoExport('--platform web --output-dir dist dev');
  rmSync('dist/preview', { recursive: true, force: true });
  mkdirSync('dist', { recursive: true });
  renameSync('dev/dist', 'dist/preview');
}

const target = process.argv[2];
if (target === 'native') exportNative();
else if (target === 'preview') exportPreview();
else throw new RangeError(`target must be "native" or "preview", received ${target}`);
