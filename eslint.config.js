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

const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';
const ITERATOR_SOURCE = '/^(entries|keys|matchAll|values)$/';

// Node and Chromium have these, so no test would fail. Hermes and older web views do not.
const missingOnPhones = Object.entries({
  'MemberExpression[property.name="toSorted"]': 'toSorted. Sort a copy',
  'MemberExpression[object.name=/^(Map|Object)$/][property.name="groupBy"]': 'groupBy. Use a loop',
  [`CallExpression > MemberExpression.callee[property.name=${ITERATOR_HELPER}] >
    CallExpression.object[callee.property.name=${ITERATOR_SOURCE}][callee.object.name!="Object"]`]:
    'iterator helpers. Spread the iterator into an array first',
  'MemberExpression[object.name="Iterator"]': 'Iterator. Use an array',
  'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]': 'the v flag. Use u',
  'MemberExpression[property.name="throwIfAborted"]': 'throwIfAborted. Check signal.aborted',
}).map(([selector, advice]) => ({
  selector: selector.replace(/\s+/g, ' '),
  message: `Phones lack ${advice}.`,
}));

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
    files: ['index.js', 'modules/**', 'webviews/**', 'dev/index.js', 'dev/app/**'],
    rules: { 'no-restricted-syntax': ['error', ...missingOnPhones] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...missingOnPhones,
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
