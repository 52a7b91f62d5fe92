// Runs a script that imports the app's storage or content. tsx cannot load their .sql and .md files.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const [scriptPath, ...scriptArguments] = process.argv.slice(2);
if (!scriptPath) throw new RangeError('the first argument must be the path of a script');

const bundlePath = join('dist/scripts', scriptPath.replace(/\.ts$/, '.js'));
buildSync({
  entryPoints: [scriptPath],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  external: ['sql.js', '@playwright/test'],
  loader: { '.sql': 'text', '.md': 'text' },
});
const { status } = spawnSync(process.execPath, [bundlePath, ...scriptArguments], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
