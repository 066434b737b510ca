import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/test/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,mjs}', 'vitest*.config.ts'];

const DEV_IMPORTS = {
  group: ['@fach/fakes/*', '@fach/dev-*', '@fach/screenshots/*', '**/dev/**', '**/test/**'],
  message: 'Production source imports neither dev/ nor test code.',
};
const APP_IMPORTS = {
  group: ['@fach/server/*', '@fach/mobile/*', '**/apps/**'],
  message: 'Shared code belongs in packages/domain.',
};
const ADAPTER_IMPORTS = {
  group: ['**/adapters/**'],
  message: 'Import the port; an entry point passes the adapter in.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds every icon to the bundle.',
};
const ROW_TO_JSON_IMPORTS = {
  group: ['kysely/helpers/postgres'],
  importNames: ['jsonArrayFrom', 'jsonObjectFrom'],
  message: 'Use jsonBuildObject. Only column names are mapped to camelCase, so these would return snake_case keys.',
};

function restrictImports(files, patterns, ignores = []) {
  return { files, ignores: [...TEST_FILES, ...ignores], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        { groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'], alphabetize: { order: 'asc' } },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: false }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'dev/preview/**'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports(['apps/*/src/**', 'apps/mobile/index.ts'], [DEV_IMPORTS, APP_IMPORTS, ICON_INDEX_IMPORT]),
  restrictImports(
    ['apps/*/src/**', 'packages/domain/src/**'],
    [DEV_IMPORTS, APP_IMPORTS, ICON_INDEX_IMPORT, ADAPTER_IMPORTS, ROW_TO_JSON_IMPORTS],
    ['apps/*/src/adapters/**', 'apps/server/src/create-production-dependencies.ts'],
  ),
  {
    files: ['apps/*/src/**', 'packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'An entry point passes in what differs by environment.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The app targets iOS and Android.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatRange', 'formatToParts', 'toRelative', 'toHuman'].map((property) => ({
          property,
          message: 'Hermes does not support it.',
        })),
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.{js,mjs}'], rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' } },
);
