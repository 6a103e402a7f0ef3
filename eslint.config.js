const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A directory of src/ imports only from its own row and the rows below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['runtime'],
  ['stores'],
  ['services'],
  ['models', 'utils', 'constants'],
];

const HERMES_MISSING_APIS = [
  { object: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
  { property: 'toSorted', message: 'Hermes has no toSorted. Sort a copy.' },
  { object: 'Array', property: 'fromAsync', message: 'Hermes has no Array.fromAsync.' },
  { object: 'Map', property: 'groupBy', message: 'Not every Hermes version has Map.groupBy.' },
  {
    object: 'Object',
    property: 'groupBy',
    message: 'Not every Hermes version has Object.groupBy.',
  },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
    message: 'Hermes has no other Intl constructor. Use date-fns.',
  },
];

const WEB_BRANCH = {
  selector:
    "BinaryExpression[left.object.name='Platform'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
  message: 'src/ targets phones only. Hand a stand-in in from dev/browser/.',
};

const COLOR_LITERAL = {
  selector:
    'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|white$|black$)/i], TemplateElement[value.raw=/(rgb|hsl)a?\\(/]',
  message: 'Use a color from src/constants/theme.ts.',
};

function createImportRule(forbiddenDirectories) {
  return [
    'error',
    {
      paths: [
        { name: 'react-native', importNames: ['Alert'], message: 'Use a toast or a dialog.' },
      ],
      patterns: [
        { regex: '^(\\.\\.?/)+(dev|server|__tests__)/', message: 'The release builds without it.' },
        ...forbiddenDirectories.map((directory) => ({
          regex: `^(@/|(\\.\\./)+)${directory}/`,
          message: `Imports run one way: ${LAYERS.map((layer) => layer.join('/')).join(' > ')}.`,
        })),
      ],
    },
  ];
}

module.exports = defineConfig(
  // server/ has its own config. No rule here needs type information, which keeps a run short.
  globalIgnores([
    'server',
    'android',
    'ios',
    'coverage',
    '**/dist',
    '**/.expo',
    'src/models/apiSchema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      // These rules parse every imported package, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': createImportRule([]),
      'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
  LAYERS.map((layer, index) => ({
    files: layer.map((directory) => `src/${directory}/**`),
    rules: { 'no-restricted-imports': createImportRule(LAYERS.slice(0, index).flat()) },
  })),
);
