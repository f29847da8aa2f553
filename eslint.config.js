const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// The server has its own linter, which lacks the no-restricted-syntax rule that its tests need.
module.exports = defineConfig([
  { ignores: ['server/*', '!server/test', '**/dist', '**/.expo', '**/*.generated.ts'] },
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
      'no-restricted-properties': [
        'error',
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'Each call builds an Intl formatter. Use lib/intl-formats.ts.',
        })),
      ],
    },
  },
  {
    files: ['{server/test,mobile/test,e2e}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > AwaitExpression > CallExpression:matches(' +
            '[callee.property.name=/^(get|post|put|patch|delete|send|set|attach)$/], ' +
            '[callee.name=/^request[A-Z]/]):not([callee.object.name=/Sender$/])',
          message: 'Unchecked response status. Use readBody(request) or request.expect(status).',
        },
        {
          selector:
            'CallExpression:matches([callee.name=/^(expect|fireEvent)$/], ' +
            '[callee.object.name="fireEvent"]) > AwaitExpression > ' +
            'CallExpression[callee.property.name=/^findBy/]',
          message:
            'The element can unmount before findBy* resolves. Use a function of interactions.ts, ' +
            'or waitFor(() => expect(screen.queryBy*()).matcher()).',
        },
      ],
    },
  },
  {
    files: ['server/test/**'],
    rules: {
      // These files import TypeScript by its .js name, and useTestServer is not a React hook.
      'import/no-unresolved': 'off',
      'react-hooks/rules-of-hooks': 'off',
      // fast-check documents its default export.
      'import/no-named-as-default-member': 'off',
    },
  },
]);
