import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { zones } from './eslint.layers.js';

const TESTS = ['tests/**', '**/*.test.ts', '**/*.{js,cjs}', 'vitest.config.ts'];

const NOT_SHIPPED = {
  group: ['@townbell/dev/*', '@townbell/tests/*', '**/dev/**'],
  message: 'Shipped code never imports dev/ or tests/.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '**/*-env.d.ts']),
  { files: ['mobile/**/*.{ts,tsx}'], extends: [expo] },
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-empty-function': 'error',
      'no-empty': 'error',
      // These two refuse the documented use of zod's `NEVER` and of expo-crypto's key factories.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
    },
  },
  {
    files: ['{backend,contract}/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NOT_SHIPPED, { group: ['@townbell/mobile/*'] }] },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      // TypeScript checks imports already, and these rules would parse React Native's source again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon by its own path: the whole set adds 2.6 MB.',
            },
          ],
          patterns: [NOT_SHIPPED, { group: ['@townbell/backend/*'] }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Node has this, but a phone does not.',
          }),
        ),
      ],
    },
  },
  {
    files: ['{backend,mobile}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { layers: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
    rules: { 'layers/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: TESTS,
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-imports': 'off',
    },
  },
  prettier,
);
