// Exports the production entry as Hermes bytecode, and checks its size and its source files.
// Run: npx tsx scripts/checkBundles.ts
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runCheck, runExpo } from './checkSupport';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const LISTED_PACKAGE_COUNT = 8;
const NON_PRODUCTION_PATH = /^(dev|test|benchmark)\/|\.(test|spec)\.[jt]sx?$/;

interface SourceFile {
  /** Relative to the project root. */
  filePath: string;
  characterCount: number;
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readSourceFiles(sourceMapPath: string): SourceFile[] {
  const sourceMap: { sources: string[]; sourcesContent?: (string | null)[] } =
    readJson(sourceMapPath);
  return sourceMap.sources.map((source, index) => ({
    filePath: source.replace(PROJECT_ROOT, '').replaceAll('\\', '/').replace(/^\//, ''),
    characterCount: sourceMap.sourcesContent?.[index]?.length ?? 0,
  }));
}

function getPackageName(filePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)?.[1];
}

function printLargestPackages(sourceFiles: SourceFile[]): void {
  const characterCounts = new Map<string, number>();
  for (const { filePath, characterCount } of sourceFiles) {
    const name = getPackageName(filePath) ?? '(this project)';
    characterCounts.set(name, (characterCounts.get(name) ?? 0) + characterCount);
  }
  const sortedEntries = [...characterCounts].sort(([, first], [, second]) => second - first);
  for (const [name, characterCount] of sortedEntries.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${name}: ${Math.round(characterCount / 1000)} kB of source`);
  }
}

/** Prints the size of the bundle of `platform`, and returns its failures. */
function checkBundle(outputDirectory: string, platform: string): string[] {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const sourceFiles = readSourceFiles(`${bundlePath}.map`);
  console.log(`${platform}: ${byteCount} of at most ${MAX_BYTECODE_BYTES} bytes of bytecode`);
  printLargestPackages(sourceFiles);

  const projectPaths = sourceFiles
    .map(({ filePath }) => filePath)
    .filter((filePath) => !getPackageName(filePath));
  const failures = projectPaths
    .filter((filePath) => NON_PRODUCTION_PATH.test(filePath))
    .map((filePath) => `the bundle contains ${filePath}`);
  if (!projectPaths.includes('index.tsx')) failures.push('the source map does not list index.tsx');
  if (!bundlePath.endsWith('.hbc')) failures.push('the bundle is not Hermes bytecode');
  if (byteCount > MAX_BYTECODE_BYTES) {
    failures.push(`the bytecode exceeds its limit by ${byteCount - MAX_BYTECODE_BYTES} bytes`);
  }
  return failures.map((failure) => `${platform}: ${failure}`);
}

void runCheck('bundles', async (outputDirectory) => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
  return PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
});
