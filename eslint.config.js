const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory may import itself and the directories listed for it. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', 'domain', 'locales', 'theme'],
  components: ['hooks', 'store', 'services', 'domain', 'locales', 'theme'],
  hooks: ['store', 'services', 'domain', 'locales', 'theme'],
  store: ['services', 'domain', 'locales'],
  services: ['modules', 'widgets', 'domain', 'locales', 'theme'],
  modules: ['domain'],
  widgets: ['domain', 'locales', 'theme'],
  locales: ['domain'],
  theme: ['domain'],
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);
const PRODUCT_FILES = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const layerZones = LAYERS.map((layer) => ({
  target: `./${layer}`,
  from: LAYERS.filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other)).map(
    (other) => `./${other}`,
  ),
  message: `${layer}/ may import only: ${ALLOWED_IMPORTS[layer].join(', ') || 'itself'}.`,
}));

const BARREL_IMPORTS = [
  { name: 'phosphor-react-native', allowTypeImports: true },
  { name: '@expo-google-fonts/fredoka' },
  { name: '@expo-google-fonts/poppins' },
].map((entry) => ({ ...entry, message: 'The root import adds megabytes of bytecode. Import a subpath.' }));

const RAW_CONTROL_IMPORTS = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity'],
  message: 'Use the primitives in components/ui.',
}));

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'crypto', property: 'randomUUID' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

const TEXT_OUTSIDE_APP_TEXT = ['JSXExpressionContainer > Literal', 'JSXText[value=/\\S|^ +$/]'].map(
  (text) => ({
    selector: `:matches(JSXElement[openingElement.name.name!='AppText'], JSXFragment) > ${text}`,
    message: 'React Native rejects a string, even a space, outside a text component.',
  }),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './test'], message: 'Product code may not import dev/ or test/.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development code belongs in dev/.' }],
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...RAW_CONTROL_IMPORTS] }],
      'no-restricted-syntax': ['error', ...TEXT_OUTSIDE_APP_TEXT],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
    },
  },
  {
    files: ['components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              group: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'],
              message: 'domain/ imports no React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
