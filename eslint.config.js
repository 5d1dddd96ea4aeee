import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (regex, message) => ({ regex, message });

const shipped = [
  forbid('^@rotorbook/(dev|demo)|^[./]+/dev(/|$)', 'Nothing shipped imports dev/.'),
  forbid(
    '^@rotorbook/(mobile|server|console)|^[./]+/(apps|packages|mobile|console)/',
    'Apps import packages by name, and never each other.',
  ),
];

/** Shipped files that may not import what `patterns` match. */
function boundary(files, ...patterns) {
  return {
    files,
    ignores: ['**/*.test.*', '**/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...shipped, ...patterns] }] },
  };
}

// Each of the app's layers may import only those after it.
const appLayers = [['app'], ['components'], ['hooks', 'store'], ['sync'], ['data', 'services']];
const appBoundaries = appLayers.slice(1).map((folders, index) => {
  const above = appLayers.slice(0, index + 1).flat();
  return boundary(
    folders.map((folder) => `apps/mobile/src/${folder}/**`),
    forbid(`^(@|[./]+)/(${above.join('|')})/`, 'Imports run one way: see docs/architecture.md.'),
  );
});

export default defineConfig(
  globalIgnores(['**/dist*', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // TypeScript checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Playwright reads what a fixture needs from its first parameter, even if that is nothing.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  boundary(['apps/**', 'packages/**']),
  boundary(
    ['packages/domain/**'],
    forbid('^(?!\\.|zod|papaparse|date-fns/)', 'The domain is pure: no React, Node or network.'),
  ),
  ...appBoundaries,
  boundary(['apps/server/**/*.routes.ts'], forbid('\\.queries$', 'Routes call services.')),
  boundary(['apps/server/**/*.service.ts'], forbid('\\.routes$', 'Services know no routes.')),
  boundary(['apps/server/**/*.queries.ts'], forbid('\\.(routes|service)$', 'Queries come last.')),
  {
    files: ['packages/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain has no clock: today is an argument.',
        },
      ],
    },
  },
);
