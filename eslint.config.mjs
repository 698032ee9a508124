import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', '**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**'];
const APP_SOURCE = 'apps/mobile/src';

/** Feature directory to the other feature directories that it may import. */
const FEATURE_DEPENDENCIES = {
  settings: [],
  location: [],
  regions: [],
  places: ['regions'],
  routing: ['regions'],
  receivedShares: [],
  sharing: ['location'],
  guidance: ['location', 'receivedShares', 'routing', 'settings'],
  backgroundLocation: ['location', 'sharing', 'guidance', 'receivedShares'],
};

/** Forbids, in shipped `files`, imports of dev and test code and of every path in `patterns`. */
function restrictImports(files, patterns = []) {
  const forbiddenPatterns = ['(^|/)(dev|test|e2e)/', '^@downwind/(dev|e2e)', ...patterns];
  const message = 'This import runs against the directions in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: forbiddenPatterns.map((regex) => ({ regex, message })) },
      ],
    },
  };
}

function matchDirectories(...names) {
  return `^(\\.\\./)+(${names.join('|')})(/|$)`;
}

const NATIVE_MODULES = '^(expo(?!-status-bar)|@rnmapbox/|@react-native-async-storage/)';
const BUILDER = '^@downwind/region-builder';

const appLayerRules = Object.entries({
  screens: ['platform'],
  components: ['platform', 'screens'],
  ui: ['platform', 'screens', 'components', 'features', 'services'],
  services: ['platform', 'screens', 'components', 'features', 'ui'],
}).map(([layer, forbiddenLayers]) =>
  restrictImports(
    [`${APP_SOURCE}/${layer}/**`],
    [matchDirectories(...forbiddenLayers), NATIVE_MODULES, BUILDER],
  ),
);

const featureRules = Object.entries(FEATURE_DEPENDENCIES).map(([feature, dependencies]) => {
  const forbiddenFeatures = Object.keys(FEATURE_DEPENDENCIES).filter(
    (name) => name !== feature && !dependencies.includes(name),
  );
  return restrictImports(
    [`${APP_SOURCE}/features/${feature}/**`],
    [
      matchDirectories('platform', 'screens', 'components', 'ui', ...forbiddenFeatures),
      NATIVE_MODULES,
      BUILDER,
    ],
  );
});

export default defineConfig(
  globalIgnores([
    '**/{dist,build,coverage,.expo,.cache,test-results}/',
    'apps/mobile/{android,ios}/',
    'dev/public/',
    '**/*.generated.*',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  { files: ['{apps/mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  restrictImports(['apps/mobile/index.ts', `${APP_SOURCE}/**`], [BUILDER]),
  restrictImports(
    [`${APP_SOURCE}/platform/**`],
    [matchDirectories('screens', 'components', 'ui', 'features'), BUILDER],
  ),
  appLayerRules,
  featureRules,
  restrictImports(['apps/viewer/src/**'], ['^@downwind/(mobile|routing$)', BUILDER]),
  restrictImports(['packages/core/src/**'], ['^@downwind/(mobile|viewer|routing$)', BUILDER]),
  restrictImports(['packages/routing/src/**'], ['^@downwind/']),
  restrictImports(['packages/region-builder/src/**', 'server/src/**'], ['^@downwind/(?!routing)']),
);
