const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** From the highest layer to the lowest. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'contexts'],
  ['stores'],
  ['services'],
  ['protocols', 'powershell'],
  ['utils'],
  ['constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((higherLayer) => higherLayer.map((directory) => `./src/${directory}`)),
  message: 'Imports point from higher layers to lower layers only.',
}));

const SOURCE_IMPORT_PATTERNS = [
  { group: ['node:*'], message: 'Node modules do not exist on a phone.' },
  { group: ['@dev/*', '@test/*'], message: 'Shipped code imports nothing from dev/ or test/.' },
  { group: ['@/services/device/*'], message: 'Only entry points import device adapters. Use AppServices.' },
];

const WRAPPED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Alert'],
    message: 'Use the design kit in components/ui.',
  },
  { name: 'react-native-modal', message: 'Use Sheet from components/ui.' },
  { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use VirtualList from components/ui.' },
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'Worker',
];
const MISSING_INTL_CLASSES = ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];
const MISSING_IN_REACT_NATIVE = 'The AbortSignal of React Native does not implement it.';
/** Matches an iterator helper, as in `map.values().filter(...)`. `Object.values(object)` returns an array instead. */
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results', 'dev/public'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // The type checker covers these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
      // Console output and passwords pass through most modules, so shipped code writes no log.
      'no-console': 'error',
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_IN_HERMES }))],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'groupBy', message: MISSING_IN_HERMES },
        { property: 'fromAsync', message: MISSING_IN_HERMES },
        { object: 'Uint8Array', property: 'fromBase64', message: MISSING_IN_HERMES },
        ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES })),
        { property: 'throwIfAborted', message: MISSING_IN_REACT_NATIVE },
        { object: 'signal', property: 'reason', message: MISSING_IN_REACT_NATIVE },
        { object: 'AbortSignal', property: 'abort', message: MISSING_IN_REACT_NATIVE },
        { object: 'crypto', property: 'randomUUID', message: 'Use v4 from uuid.' },
        { object: 'crypto', property: 'subtle', message: MISSING_IN_HERMES },
        { object: 'Math', property: 'random', message: 'Use randomBytes from @noble/hashes.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
        { selector: ITERATOR_HELPER_SELECTOR, message: MISSING_IN_HERMES },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: WRAPPED_IMPORTS, patterns: SOURCE_IMPORT_PATTERNS }] },
  },
  {
    files: ['src/components/ui/{AppText,AppTextInput,Sheet,VirtualList}.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: SOURCE_IMPORT_PATTERNS }] },
  },
  {
    files: ['src/protocols/**', 'src/powershell/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...SOURCE_IMPORT_PATTERNS,
            { regex: '^@?(react|expo)', message: 'Protocol and language code is independent of the platform.' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  prettierConfig,
]);
