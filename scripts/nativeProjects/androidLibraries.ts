import { execFileSync } from 'node:child_process';

interface ExpoModules {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { name: string; platforms: { android: { sourceDir: string } } }>;
}

export interface AndroidLibrary {
  packageName: string;
  sourceDirectory: string;
}

function runAutolinking<Output>(projectDirectory: string, command: string): Output {
  const cliArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(
    execFileSync(process.execPath, cliArguments, { cwd: projectDirectory, encoding: 'utf8' }),
  );
}

/** Returns the Expo modules and React Native libraries that Gradle links into the app. */
export function listAndroidLibraries(projectDirectory: string): AndroidLibrary[] {
  const { modules } = runAutolinking<ExpoModules>(projectDirectory, 'resolve');
  const { dependencies } = runAutolinking<ReactNativeConfig>(projectDirectory, 'react-native-config');
  return [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ packageName, sourceDirectory: sourceDir })),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      packageName: name,
      sourceDirectory: platforms.android.sourceDir,
    })),
  ];
}
