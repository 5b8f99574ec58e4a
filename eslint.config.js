const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'playwright.config.ts'];
const FRAMEWORKS = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];

/** Imports run one way: screens → components → context → services → features; engine → features. */
const layer = (folder, above, packages = []) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${above.join('|')})(/|$)`, message: `${folder}/ sits below that layer.` },
          ...packages.map((name) => ({ group: [name], message: `${folder}/ is plain TypeScript.` })),
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', '.cache', 'assets', 'test-results'] },
  expo,
  // TypeScript checks these, and they misread re-exported native modules.
  { rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  layer('components', ['screens', 'engine']),
  layer('context', ['screens', 'components', 'engine']),
  layer('services', ['screens', 'components', 'context', 'engine']),
  layer('engine', ['screens', 'components', 'context', 'services'], FRAMEWORKS),
  layer('features', ['screens', 'components', 'context', 'services', 'engine'], FRAMEWORKS),
]);
