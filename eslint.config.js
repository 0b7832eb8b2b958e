const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const IMPORT_ZONES = [
  { target: ['./src', './index.ts', './modules', './dashboard'], from: ['./dev', './test'] },
  { target: './src/components', from: './src/app' },
  { target: './src/lib', from: ['./src/app', './src/components'] },
  { target: './src/services', from: ['./src/app', './src/components', './src/lib'] },
];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    'src/lib/api/generated',
    'src/lib/database/migrations',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc reports these without parsing every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import date-fns/<function>.', allowTypeImports: true },
      ],
    },
  },
  {
    files: ['dashboard/**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'dashboard' } } },
  },
  {
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes lacks this API.' })),
      ],
    },
  },
]);
