import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** From low to high: each may import only those before it. */
const SERVER_ORDER = [
  'operatorError.ts',
  'packaged.ts',
  'refusal.ts',
  'paging.ts',
  'secrets.ts',
  'html.ts',
  'caller.ts',
  'config',
  'database',
  'logging.ts',
  'mailers',
  'services.ts',
  'mail',
  'views',
  'events',
  'http',
  'accounts',
  'files',
  'geo',
  'profiles',
  'notifications',
  'blocks',
  'alerts',
  'requests',
  'earnings',
  'timetable',
  'certifications',
  'staff',
  'reminders',
  'delivery',
  'me',
  'privacy',
  'realtime',
  'api',
  'housekeeping.ts',
  'serve.ts',
  'demo',
  'cli.ts',
];

const APP_ORDER = [
  'theme',
  'animations',
  'utils',
  'stores',
  'i18n',
  'api',
  'components',
  'uploads',
  'account',
  'certifications',
  'browse',
  'posting',
  'requests',
  'notifications',
  'live',
  'screens',
  'navigation',
];

const namesIn = (folder) =>
  readdirSync(new URL(folder, import.meta.url)).filter((name) => !name.startsWith('.'));

/** What two screen areas share belongs in a lower folder. */
const SCREEN_ZONES = namesIn('app/src/screens').map((area) => ({
  target: `./app/src/screens/${area}`,
  from: './app/src/screens',
  except: [`./${area}`],
  message: 'A screen area may not import another.',
}));

const PACKAGE_ZONES = [
  { target: './core', from: ['./app', './server'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: ['./core', './app', './server'], from: ['./e2e', './bench'] },
];

/** Rejects upward imports under `root`. A rule's options replace earlier ones, hence PACKAGE_ZONES. */
function importOrder(root, order, moreZones = []) {
  const unlisted = namesIn(root).find((name) => !order.includes(name) && !/\.(test|d)\./.test(name));
  if (unlisted) throw new Error(`Give ${root}/${unlisted} its place in eslint.config.js.`);
  const zones = order.flatMap((lower, index) =>
    order.slice(index + 1).map((higher) => ({
      target: `./${root}/${lower}`,
      from: `./${root}/${higher}`,
      // Screens take their routes' types from there, as React Navigation has them do.
      ...(higher === 'navigation' && { except: ['./routes.ts'] }),
      message: `${lower} may import only what is listed before it in eslint.config.js.`,
    })),
  );
  return {
    files: [`${root}/**`],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [...PACKAGE_ZONES, ...zones, ...moreZones] }],
    },
  };
}

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores(['dist', 'data', 'app/{.expo,ios,android,dist}', 'test-results', 'playwright-report']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app/tsconfig.json' })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: PACKAGE_ZONES }],
    },
  },
  importOrder('server/src', SERVER_ORDER),
  importOrder('app/src', APP_ORDER, SCREEN_ZONES),
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}', 'app/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="zod"][importKind="value"] > ImportSpecifier',
          message: 'Write "import * as z", or the web build keeps all of Zod.',
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: forbidImports({ group: ['node:*'], message: 'core does no I/O.' }),
  },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/database/**', '**/*[rR]epository.ts'],
    rules: forbidImports({
      group: ['drizzle-orm', 'drizzle-orm/*'],
      message: 'SQL belongs in a repository.',
    }),
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use a themed dialog.' },
        { name: 'phosphor-react-native', allowTypeImports: true, message: 'The root bundles every icon.' },
      ],
    },
  },
  {
    files: ['app/**/*.test.{ts,tsx}', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    // Jest hoists mock factories above imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
);
