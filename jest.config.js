const preset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [babel, babelOptions] = preset.transform[SOURCE];

module.exports = {
  preset: 'jest-expo',
  // Some tests play minutes of simulated audio, and none is a test of speed.
  testTimeout: 60_000,
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/tests/jestSetup.js'],
  moduleNameMapper: { '^mediabunny$': '<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs' },
  // Large libraries are loaded by import(), which Jest cannot run as it is.
  transform: {
    [SOURCE]: [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.mjs$': [babel, babelOptions],
  },
  // These ship only as ES modules, so Babel must see them.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@exodus/bytes|n2words|marked|d3-array|pitchy|'),
  ),
};
