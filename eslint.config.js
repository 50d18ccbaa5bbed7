const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only those after it.
const layers = [
  'root',
  'screens',
  'components',
  'hooks',
  'actions',
  'stores',
  'console',
  'proxmox',
  'device',
  'domain',
];

const sourceBans = [
  { regex: '^@/(dev|test)/', message: 'The release must work with dev/ and test/ deleted.' },
  { regex: '^\\.\\./', message: 'Reach other folders through @/, so that layers can be checked.' },
  { regex: '^@hugeicons/core-free-icons$', message: 'The package root bundles every icon.' },
];

const banImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layersAbove = (layer) => ({
  regex: `^@/src/(${layers.slice(0, layers.indexOf(layer)).join('|')})/`,
  message: `Imports run one way: ${layers.join(' → ')}.`,
});

const withoutReact = { regex: '^react(-native)?$', message: 'This layer runs without a screen.' };

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'webviews/built', 'test-results'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-unresolved': ['error', { ignore: ['^@/webviews/built/'] }],
      'import/named': 'error',
      'prefer-const': 'error',
      // Playwright reads a fixture's dependencies from this pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // These parse every dependency's source, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'webviews/**', 'index.js'],
    rules: {
      'no-console': 'error',
      // Phones have neither.
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'Property[key.name=/^(key|queryKey)$/] > ArrayExpression',
          'CallExpression[callee.name=/^(invalidate|cachedData|fullKey)$/] > ArrayExpression',
        ].map((selector) => ({ selector, message: 'Take query keys from proxmox/queryKeys.js.' })),
        {
          selector: 'Program > ExpressionStatement > CallExpression[callee.property.name!="init"]',
          message: 'Importing a file starts nothing. Add a step to actions/lifecycle.js.',
        },
      ],
    },
  },
  banImports(['src/**', 'index.js'], ...sourceBans),
  ...['screens', 'components', 'hooks', 'stores', 'device'].map((layer) =>
    banImports([`src/${layer}/**`], ...sourceBans, layersAbove(layer)),
  ),
  ...['actions', 'console', 'proxmox', 'domain'].map((layer) =>
    banImports([`src/${layer}/**`], ...sourceBans, layersAbove(layer), withoutReact),
  ),
  banImports(['src/components/kit/**', 'src/theme/**', 'src/strings/**'], ...sourceBans, {
    regex: '^@/src/(?!theme|strings)',
    message: 'The kit knows only the theme and the strings.',
  }),
  banImports(['webviews/**'], {
    regex: '(^@|\\.\\.)/(src|dev|test)/',
    message: 'Pages speak to the app by messages alone.',
  }),
  banImports(['dev/**'], { regex: '(^@|\\.\\.)/test/', message: 'Imports run test → dev → src.' }),
  {
    files: ['**/*.mjs', '*.config.js', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
]);
