import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a script that starts Expo CLI, with no network access or prompt. Throws on a nonzero exit code. */
export function runExpoScript(
  scriptPath: string,
  projectDirectory: string,
  cliArguments: readonly string[],
): void {
  execFileSync(process.execPath, [scriptPath, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
}

export function runExpoCli(projectDirectory: string, cliArguments: readonly string[]): void {
  runExpoScript(require.resolve('expo/bin/cli'), projectDirectory, cliArguments);
}
