/* global __dirname */
const { availableParallelism } = require('node:os');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const SETUP_FILE = '<rootDir>/dev/testing/setup.ts';

// The app's code is tested as it ships, through React Compiler, which also saves a fifth of the time.
const COMPILER_OVERRIDE = {
  test: `${__dirname}/src`,
  exclude: `${__dirname}/src/**/*.test.tsx`,
  plugins: ['babel-plugin-react-compiler'],
};

function createProject(displayName, platform, options) {
  const [, presetOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN];
  const babelOptions = { ...presetOptions, overrides: [COMPILER_OVERRIDE] };
  return {
    displayName,
    // Names the cache directory, so that the projects of one platform compile each module once.
    id: `sootline-${platform}`,
    preset: `jest-expo/${platform}`,
    transform: { [SOURCE_PATTERN]: ['<rootDir>/dev/testing/transformer.js', babelOptions] },
    // The builds that the preset would select for React Native cannot connect from Node.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    setupFilesAfterEnv: [SETUP_FILE],
    ...options,
  };
}

const acceptanceOptions = {
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [SETUP_FILE, '<rootDir>/dev/testing/setup-acceptance.ts'],
  globalSetup: '<rootDir>/dev/testing/start-server.ts',
  globalTeardown: '<rootDir>/dev/testing/stop-server.ts',
};

module.exports = {
  // The test servers need a core, but workers also wait for them.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A worker's heap grows with each test file, until garbage collection takes most of its time.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('screens', 'ios', { testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] }),
    createProject('ios', 'ios', acceptanceOptions),
    createProject('android', 'android', acceptanceOptions),
  ],
};
