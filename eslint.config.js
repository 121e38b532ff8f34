import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['core', 'backend', 'frontend', 'sounds', 'dev', 'test', 'bench'];

/** Imports run one way: a workspace may use only the ones listed for it. */
const MAY_IMPORT = {
  core: [],
  backend: ['core'],
  frontend: ['core'],
  sounds: ['core'],
  dev: ['core', 'backend', 'frontend', 'sounds'],
};

const TESTS = ['**/test/**', 'bench/**'];

const oneWayImports = Object.entries(MAY_IMPORT).map(([workspace, allowed]) => {
  const barred = WORKSPACES.filter((other) => other !== workspace && !allowed.includes(other));
  const message = `${workspace} may import only: ${allowed.join(', ') || 'nothing'}.`;
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'lucide-react-native', message: 'Import icons one by one.', allowTypeImports: true }],
          patterns: [{ regex: `^@mynah/(${barred.join('|')})`, message }],
        },
      ],
      'import-x/no-relative-packages': 'error',
    },
  };
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.data/', '**/.expo/', '**/test-results/', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'frontend/tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Fastify plugins and interface implementations are async by contract.
      '@typescript-eslint/require-await': 'off',
    },
  },
  oneWayImports,
  {
    files: ['frontend/**/*.{ts,tsx}', 'dev/client/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Use i18next for text.' }],
    },
  },
  {
    files: ['core/src/**', 'frontend/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }] },
  },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
