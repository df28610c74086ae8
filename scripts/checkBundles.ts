import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkIosLayouts } from './checkIosLayouts';
import { checkLaunch } from './launchCheck/checkLaunch';
import { runExpoCli } from './runExpoCli';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const BYTECODE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles/bytecode');
const JAVASCRIPT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles/javascript');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 4 * BYTES_PER_MEGABYTE;

/** A source map lists each source by its path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function exportBundles(outputDirectory: string, cliOptions: readonly string[]): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCli(PROJECT_DIRECTORY, [
    'export',
    ...platformArguments,
    ...cliOptions,
    '--output-dir',
    outputDirectory,
  ]);
}

function getBundlePath(outputDirectory: string, platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

/** Prints the size of the exported bundle of `platform` and returns one message for each violation. */
function checkBundle(platform: Platform): string[] {
  const bundlePath = getBundlePath(BYTECODE_DIRECTORY, platform);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode from ${sources.length} sources`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle must contain nothing from dev/ or test/; found ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`The ${platform} source map must list ${ENTRY_SOURCE}; its path format may have changed`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes; received ${byteCount}`,
    );
  }
  return violations;
}

async function checkBundles(): Promise<void> {
  exportBundles(BYTECODE_DIRECTORY, ['--source-maps']);
  // Unminified, as the Hermes compiler receives it.
  exportBundles(JAVASCRIPT_DIRECTORY, ['--no-bytecode', '--no-minify']);

  const violations = [
    ...PLATFORMS.flatMap(checkBundle),
    ...checkIosLayouts(PROJECT_DIRECTORY, getBundlePath(JAVASCRIPT_DIRECTORY, 'ios')),
  ];
  for (const platform of PLATFORMS) {
    console.log(`${platform}: launching on stubs of the native code`);
    violations.push(...(await checkLaunch(getBundlePath(JAVASCRIPT_DIRECTORY, platform))));
  }
  for (const violation of violations) {
    console.error(violation);
    process.exitCode = 1;
  }
}

void checkBundles();
