const { readFileSync } = require('node:fs');
const path = require('node:path');

const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

/** Compiles the app's utility classes once for all workers. `launchApp` registers the result. */
module.exports = async function compileStyles({ rootDir }) {
  process.env.NATIVEWIND_OS = 'ios';
  const compiler = postcss([tailwindcss(path.join(rootDir, 'tailwind.config.js'))]);
  const source = readFileSync(path.join(rootDir, 'global.css'), 'utf8');
  process.env.COMPILED_APP_CSS = (await compiler.process(source, { from: undefined })).css;
};
