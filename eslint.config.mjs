import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['tests/**', 'e2e/**', 'server/tests/**', 'dev/{benchmark,screenshots}/**'];
const NODE_FILES = ['server/**', 'e2e/**', 'dev/**'];
const APP_FILES = ['{app,components,constants,context,hooks,locales,services,store,utils}/**'];

const HERMES_MESSAGE = 'Hermes does not fully implement this part of Intl.';
const UNSUPPORTED_INTL_SELECTORS = [
  'Property[key.name=/^(timeZone|signDisplay|notation)$/]',
  'MemberExpression[property.name=/^(formatToParts|supportedValuesOf|PluralRules|RelativeTimeFormat|ListFormat|Segmenter)$/]',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'test-results',
    'store/api/generatedApi.ts',
  ]),
  expoConfig,
  {
    rules: {
      // tsc and the test runners resolve imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNSUPPORTED_INTL_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: NODE_FILES,
    ignores: ['dev/preview/**'],
    // Vitest and Playwright fixtures call a function named `use`, and destructure their context.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
