const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_ONLY = ['**/dev/**', '**/test/**'];
const USER_INTERFACE = ['@/app/*', '@/components/*', '@/hooks/*'];

/** Imports run one way: routes, then components and hooks, then stores, then api and motion. */
function restrictImports(files, forbidden) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [...DEVELOPMENT_ONLY, ...forbidden] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.venv/', '.cache/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-empty': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['index.ts', 'src/**', 'modules/**'], []),
  restrictImports(['src/stores/**'], USER_INTERFACE),
  restrictImports(['src/api/**'], [...USER_INTERFACE, '@/stores/*']),
  restrictImports(['src/motion/**'], [...USER_INTERFACE, '@/stores/*', 'react', 'react-native', 'expo*']),
]);
