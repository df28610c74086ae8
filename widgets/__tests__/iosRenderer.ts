import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { build, transform } from 'esbuild';

const BUNDLE_DIRECTORY = path.join(path.dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** The replacements that expo-widgets' Metro config makes when it builds the extension's script. */
const STUB_FILES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const stubPlugin = {
  name: 'expo-widgets-stubs',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, ({ path: moduleName }) =>
      moduleName in STUB_FILES
        ? { path: path.join(BUNDLE_DIRECTORY, STUB_FILES[moduleName]) }
        : { external: true },
    );
    // The stubs omit exports that no widget uses, which esbuild accepts only from a CommonJS module.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path: stubPath }) => {
      const { code } = await transform(await readFile(stubPath, 'utf8'), { loader: 'ts', format: 'cjs' });
      return { contents: code };
    });
  },
};

/**
 * Loads the script that runs in the widget extension, and resolves to a function that returns the view tree
 * of a layout. A layout is the string that Babel makes of a function with the `widget` directive.
 */
export async function createIosRenderer() {
  const { outputFiles } = await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'error',
    tsconfigRaw: {},
    plugins: [stubPlugin],
  });
  // As in the extension, each external module is empty.
  const context = createContext({ require: () => ({}) });
  runInContext(outputFiles[0].text, context);
  return (layout, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
