import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'utils',
  'constants',
  'types',
];

const NO_FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'Rules stay pure: no React or Expo.',
};

const BANNED_IN_LAYER = {
  store: [{regex: '^@/store/.*Store$', message: 'Join stores in hooks/.'}],
  utils: [NO_FRAMEWORK],
  types: [NO_FRAMEWORK],
};

// Metro bundles everything that a package's index reaches.
const WHOLE_PACKAGES = ['date-fns', 'date-fns/locale', '@expo/vector-icons'];

const MISSING_FROM_HERMES = [
  {property: 'toSorted'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'getRandomValues'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Segmenter'},
].map(api => ({...api, message: 'Hermes, the engine on phones, lacks it.'}));

function layerRules(layer, index) {
  const forbidden = [...LAYERS.slice(0, index), 'dev', 'test'];
  return {
    files: [`frontend/${layer}/**`],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: WHOLE_PACKAGES.map(name => ({
            name,
            message: 'Import the one module that you need.',
          })),
          patterns: [
            {regex: '^\\.', message: 'Import through @/.'},
            {
              regex: `^@/(${forbidden.join('|')})/`,
              message: `Imports run ${LAYERS.join(' → ')}.`,
            },
            ...(BANNED_IN_LAYER[layer] ?? []),
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'frontend/{ios,android,test-results,screenshots}',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {import: importPlugin},
    settings: {'import/internal-regex': '^@/'},
    rules: {
      eqeqeq: 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      // Metro finds bundled assets through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['\\.(png|webp|wav)$']},
      ],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: ['frontend/e2e/**'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
    ],
    plugins: {'react-hooks': hooks},
    settings: {react: {version: 'detect'}},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  LAYERS.map(layerRules),
  {
    files: ['backend/app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/*', '**/tests/*']},
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.config.ts', 'frontend/test/**'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  prettier,
);
