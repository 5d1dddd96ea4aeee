import { readdirSync } from 'node:fs';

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

// Each layer may import only those after it.
const LAYERS = ['app', 'features', 'shell', 'ui', 'store', 'services', 'theme'];

/** Holds an app to its layers. A feature may use the index of those listed before it. */
function layoutOf(app, features) {
  const source = `apps/${app}/src`;
  const oneWay = 'Imports run one way: see docs/architecture.md.';
  const byIndex = forbid('^(@|[./]+)/features/[^/]+/', 'Use a feature through its index.');
  const folders = readdirSync(new URL(`${source}/features`, import.meta.url));
  return [
    boundary([`apps/${app}/**`], byIndex),
    ...LAYERS.slice(2).map((layer) => {
      const above = LAYERS.slice(0, LAYERS.indexOf(layer)).join('|');
      return boundary([`${source}/${layer}/**`], forbid(`^(@|[./]+)/(${above})(/|$)`, oneWay));
    }),
    ...folders.map((feature) => {
      const allowed = features.slice(0, Math.max(0, features.indexOf(feature)));
      const others = folders.filter((other) => other !== feature).join('|');
      return boundary(
        [`${source}/features/${feature}/**`],
        byIndex,
        forbid(`^(\\.\\./)+(${others})(/|$)`, byIndex.message),
        forbid(`^(@|[./]+)/(app/|features/(?!(${allowed.join('|')})(/|$)))`, oneWay),
      );
    }),
  ];
}

const APP_FEATURES = [
  'account',
  'sync',
  'tasks',
  'catalog',
  'flight',
  'units',
  'mailReminders',
  'onboarding',
  'readiness',
  'requirement',
  'broughtForward',
  'bulkEdit',
  'civil',
  'imports',
  'reports',
  'logbook',
  'billing',
  'profile',
];
const CONSOLE_FEATURES = [
  'access',
  'members',
  'hours',
  'roster',
  'board',
  'plan',
  'sets',
  'overview',
  'aviator',
];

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
    forbid(
      '^(?!\\.|zod|papaparse|yalps|fastest-levenshtein|date-fns/)',
      'The domain is pure: no React, Node or network.',
    ),
  ),
  boundary(
    ['packages/sync/**'],
    forbid('^(?!\\.|zod|@rotorbook/(client|domain)$)', 'The engine is handed its platform.'),
  ),
  ...layoutOf('mobile', APP_FEATURES),
  ...layoutOf('console', CONSOLE_FEATURES),
  boundary(['apps/server/**/*.routes.ts'], forbid('\\.queries$', 'Routes call services.')),
  boundary(['apps/server/**/*.service.ts'], forbid('\\.routes$', 'Services know no routes.')),
  boundary(['apps/server/**/*.queries.ts'], forbid('\\.(routes|service)$', 'Queries come last.')),
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ImportSpecifier[imported.name='localDay'], MemberExpression[property.name=/^(get(FullYear|Month|Date|Day|Hours)|toLocale(Date|Time)String)$/]",
          message: 'Hermes keeps the zone that it started in: use services/clock.',
        },
      ],
    },
  },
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
