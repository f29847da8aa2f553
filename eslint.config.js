const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// The server has its own linter configuration.
module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
]);
