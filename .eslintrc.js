const TEST_FILES = ['*.test.ts', '*.test.tsx'];
const PHONE_FILES = ['index.js', 'App.tsx', 'src/**', 'domain/**'];

const NATIVE_MODULES = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-blob-util',
    'react-native-bluetooth-classic',
    'react-native-camera-kit',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Only a native adapter (src/adapters/*/native*) imports this.',
};
const DEVELOPMENT_MODULES = {
  group: ['@kilau/domain/testing', 'react-dom', 'react-native-web', 'node:*'],
  message: 'Phone code must not import development code.',
};
const REACT_NATIVE = {
  name: 'react-native',
  message: 'This layer also runs without React Native. Use an adapter.',
};
const ADAPTED_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'Share'],
  message: 'Use the adapter, or a sheet in place of Alert.',
};

const inSrc = (...directories) => directories.map(name => `./src/${name}`);
const UI_LAYERS = inSrc('components', 'context', 'navigation', 'screens');

/** Imports point one way: screens, store, services, adapters, domain. */
const IMPORT_ZONES = [
  {
    target: ['./index.js', './App.tsx', './src'],
    from: ['./dev', './e2e', './scripts', './server'],
  },
  {target: './domain', from: ['./src', './dev', './server', './node_modules']},
  {
    target: './src/adapters',
    from: [...UI_LAYERS, ...inSrc('store', 'services')],
  },
  {target: './src/services', from: [...UI_LAYERS, ...inSrc('store')]},
  {target: './src/store', from: UI_LAYERS},
  {target: './src/components', from: inSrc('screens')},
  {
    target: ['./App.tsx', './src/**'].map(pattern => `${__dirname}/${pattern}`),
    from: './src/adapters/*/native*',
    message: 'Only index.js imports a native adapter.',
  },
];

const NO_OWN_MODULE_MOCK = {
  selector:
    'CallExpression[callee.object.name=/^(jest|vi)$/][callee.property.name="mock"] > Literal[value=/^[.]/]',
  message: 'Pass a fake adapter instead of mocking one of our modules.',
};
const NO_WEB_BRANCH = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'Phone code has no browser branch. Use an adapter.',
};
const NO_COLOR_LITERAL = {
  selector:
    ':matches(Literal[value=/^#[0-9a-f]{6}$|^#[0-9a-f]{8}$|\\[#|rgba?\\(|hsla?\\(/i], TemplateElement[value.raw=/\\[#|rgba?\\(|hsla?\\(/i])',
  message: 'Use a colour from src/theme.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'URL'];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
];

const restrictImports = (paths, patterns) => ({
  'no-restricted-imports': ['error', {paths, patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  // The server has its own configuration, and the API schema is generated.
  ignorePatterns: [
    '/build',
    '/server',
    '/test-results',
    '/android',
    '/ios',
    '/vendor',
    '/src/services/api/schema.ts',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'max-lines': ['error', {max: 300}],
    'no-empty-pattern': 'error',
    'no-restricted-syntax': ['error', NO_OWN_MODULE_MOCK],
    'no-void': 'off',
    'no-warning-comments': ['error', {terms: ['todo', 'fixme']}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    // React Navigation and the list components take render functions as props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true},
    },
    {files: ['jest.setup.js', 'dev/**/*.js'], env: {jest: true}},
    {
      files: PHONE_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(
          [ADAPTED_APIS],
          [NATIVE_MODULES, DEVELOPMENT_MODULES],
        ),
        'import/no-restricted-paths': [
          'error',
          {basePath: __dirname, zones: IMPORT_ZONES},
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message: MISSING_IN_HERMES})),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-syntax': ['error', NO_WEB_BRANCH, NO_COLOR_LITERAL],
        'react-native/no-color-literals': 'error',
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'accessibilityHint',
                'accessibilityLabel',
                'aria-label',
                'label',
                'message',
                'placeholder',
                'subtitle',
                'title',
              ],
            },
            // Only text is checked: an expression's literals are keys and options.
            callees: {exclude: ['.*']},
            'object-properties': {exclude: ['.*']},
            words: {exclude: [/^\P{L}*$/u, 'Kilau', 'Rp']},
          },
        ],
      },
    },
    {
      files: ['src/theme/**'],
      rules: {'no-restricted-syntax': ['error', NO_WEB_BRANCH]},
    },
    {
      files: ['src/services/**', 'src/store/**'],
      rules: restrictImports(
        [REACT_NATIVE],
        [NATIVE_MODULES, DEVELOPMENT_MODULES],
      ),
    },
    {
      files: ['src/adapters/*/native*'],
      rules: restrictImports([], [DEVELOPMENT_MODULES]),
    },
  ],
};
