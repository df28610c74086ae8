const PURE_DIRECTORIES = ['<rootDir>/domain/', '<rootDir>/locales/'];
const IGNORED_DIRECTORIES = ['/node_modules/', '/dist/', '<rootDir>/output/'];
const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [...IGNORED_DIRECTORIES, ...PURE_DIRECTORIES, `\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
    // Compiles the app's own files with React Compiler, as Metro does. The preset transforms the rest.
    transform: {
      '^(?!.*/node_modules/).*\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    moduleNameMapper: {
      ...PATH_ALIAS,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@badrap|@gorhom|phosphor-react-native|react-error-boundary|p-timeout))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a rendered suite also pays for transforming React Native.
  testTimeout: 120_000,
  // A worker's heap grows with each rendered suite.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'pure',
      testMatch: PURE_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      moduleNameMapper: PATH_ALIAS,
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
