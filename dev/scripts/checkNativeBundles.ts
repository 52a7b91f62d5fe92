import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BYTECODE_BUDGET_BYTES = 5_000_000;
/** Expo writes each source's path from the root of the project. */
const FORBIDDEN_SOURCE_PATTERN = /^\/?(bench|dev|e2e|server|tests)\//;
const APP_SOURCE = '/src/App.tsx';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Throws if `sources`, from a source map, include code that must not reach a phone. */
export function assertReleaseSources(sources: string[]): void {
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`sources lack ${APP_SOURCE}, so their paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the bundle must not include ${forbiddenSources.join(', ')}`);
  }
}

/** Prints the size of each platform's bytecode in `outputDirectory` and checks its source map. */
export function checkNativeBundles(outputDirectory: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
  console.log('\n| Platform | Bytecode | Budget |\n| :-- | --: | --: |');
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = join(outputDirectory, bundle);
    const sizeText = formatMegabytes(statSync(bundlePath).size);
    console.log(`| ${platform} | ${sizeText} | ${formatMegabytes(BYTECODE_BUDGET_BYTES)} |`);
    assertReleaseSources(readJson<{ sources: string[] }>(`${bundlePath}.map`).sources);
  }
}
