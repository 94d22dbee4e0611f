const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const importSort = require('eslint-plugin-simple-import-sort');

/** A folder may import only from those after it. */
const LAYERS = [
  'app',
  'shell',
  'features',
  'blocks',
  'data',
  'components',
  'native',
  'theme',
  'domain',
];

const HEAVY_BARRELS = [
  '@tabler/icons-react-native',
  'date-fns',
  '@expo-google-fonts/figtree',
  '@expo-google-fonts/fraunces',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the barrel bundles everything.',
}));

function forbidImports(folder, ...patterns) {
  return {
    files: [`src/${folder}/**`],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...HEAVY_BARRELS,
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'It does nothing on the web: use ask().',
            },
          ],
          patterns: [
            { regex: '^(\\.\\./|#test)', message: 'Import from another folder through @/.' },
            ...patterns,
          ],
        },
      ],
    },
  };
}

function above(layer) {
  return {
    regex: `^@/(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})/`,
    message: 'Imports run down the layers only.',
  };
}

const NOT_IN_HERMES = [
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'formatToParts',
    'groupBy',
    'intersection',
    'difference',
    'isSubsetOf',
  ].map((property) => ({ property })),
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((rule) => ({ ...rule, message: 'Hermes cannot be relied on to have this.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '.build', '.expo', 'ios', 'android', 'expo-env.d.ts', '**/*.generated.*']),
  expo,
  prettier,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:', '^@?\\w'], ['^#', '^@/'], ['^\\.']] },
      ],
      'simple-import-sort/exports': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,modules,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.slice(1, -1).map((layer) => forbidImports(layer, above(layer))),
  ...readdirSync(`${__dirname}/src/features`).map((feature) =>
    forbidImports(`features/${feature}`, above('features'), {
      regex: `^@/features/(?!${feature}/)`,
      message: 'Features share code through blocks.',
    }),
  ),
  forbidImports('domain', above('domain'), {
    regex: '^(react|expo|zustand|@react|@expo)',
    message: 'The domain is pure.',
  }),
  {
    files: ['{src,modules}/**'],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name=/^(Date|Math)$/][property.name=/^(now|random)$/]",
          message: 'The domain has no clock and no dice: take them as arguments.',
        },
      ],
    },
  },
]);
