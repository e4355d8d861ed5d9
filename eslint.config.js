import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];
const TOOLING_DIRECTORIES = ['dev', 'preview', 'test', 'bench'];

/** Forbids imports from `directories` in the non-test files that match `pattern`. */
function restrictImports(pattern, directories) {
  const names = [...TOOLING_DIRECTORIES, ...directories];
  return {
    files: [`${pattern}/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the index module adds 2.3 MB.',
            },
          ],
          patterns: [
            {
              regex: `^((\\.\\./)+|@stayfob/)(${names.join('|')})(/|$)`,
              message: `${pattern} must not import from ${names.join(', ')}.`,
            },
          ],
        },
      ],
    },
  };
}

/** Node and Chromium have these, so no test fails on them. Checked against Hermes 250829098.0.17. */
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ENTRY_LAYERS = ['routes', 'middleware', 'realtime', 'jobs'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/coverage/', 'test-results/', 'playwright-report/']),
  eslint.configs.recommended,
  {
    files: ['mobile/**/*.{js,ts,tsx}', 'dev/preview/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    // tsc reports the same errors without a second parse of each dependency.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      eqeqeq: 'error',
    },
  },
  {
    // Tests carry no type annotations.
    files: TEST_FILES,
    ignores: ['**/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
      // Vitest and Playwright read a fixture's dependencies from its destructuring pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['{mobile,contracts}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  restrictImports('contracts/**', ['backend', 'mobile']),
  restrictImports('mobile/**', ['backend']),
  restrictImports('backend/**', ['mobile']),
  restrictImports(`backend/src/{${ENTRY_LAYERS.join(',')}}/**`, ['mobile', 'models']),
  restrictImports('backend/src/services/**', ['mobile', ...ENTRY_LAYERS]),
  restrictImports('backend/src/{models,database,mail,utils}/**', [
    'mobile',
    'services',
    ...ENTRY_LAYERS,
  ]),
  restrictImports('backend/src/policies/**', [
    'mobile',
    'services',
    'models',
    'database',
    ...ENTRY_LAYERS,
  ]),
);
