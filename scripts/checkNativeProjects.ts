import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  EXPECTED_ANDROID_PROJECT,
  EXPECTED_IOS_PROJECT,
  SAMPLE_BUILD_NUMBER,
} from './nativeProjects/expectedProjects';
import { readAndroidProject } from './nativeProjects/readAndroidProject';
import { readIosProject } from './nativeProjects/readIosProject';
import { runExpoCli } from './runExpoCli';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const EXCLUDED_ENTRIES = ['.git', '.expo', 'android', 'dev', 'ios', 'node_modules', 'output'];

/** Prebuild rewrites package.json and replaces `ios/` and `android/`, so it runs on a copy. */
function copyProject(outputDirectory: string): void {
  cpSync(PROJECT_DIRECTORY, outputDirectory, {
    recursive: true,
    filter: (sourcePath) => !EXCLUDED_ENTRIES.includes(path.relative(PROJECT_DIRECTORY, sourcePath)),
  });
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
}

function listMismatches<Project extends object>(
  platform: string,
  actual: Project,
  expected: Project,
): string[] {
  const keys = Object.keys(expected) as (keyof Project & string)[];
  return keys
    .filter((key) => !isDeepStrictEqual(actual[key], expected[key]))
    .map(
      (key) =>
        `${platform}.${key} must be ${JSON.stringify(expected[key], null, 2)}; received ${JSON.stringify(actual[key], null, 2)}`,
    );
}

async function checkNativeProjects(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'ahem-prebuild-'));
  try {
    copyProject(temporaryDirectory);
    process.env.EAS_BUILD_IOS_BUILD_NUMBER = SAMPLE_BUILD_NUMBER;
    runExpoCli(temporaryDirectory, ['prebuild', '--no-install', '--platform', 'all']);

    const mismatches = [
      ...listMismatches('android', await readAndroidProject(temporaryDirectory), EXPECTED_ANDROID_PROJECT),
      ...listMismatches('ios', readIosProject(temporaryDirectory), EXPECTED_IOS_PROJECT),
    ];
    if (mismatches.length > 0) throw new Error(mismatches.join('\n'));
    console.log('The Android and iOS projects match scripts/nativeProjects/expectedProjects.ts.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
