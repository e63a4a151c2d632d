function createProject(displayName, platform, options) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    // The builds that the preset would select for React Native cannot connect from Node.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    ...options,
  };
}

const acceptanceOptions = {
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/dev/testing/start-server.ts',
  globalTeardown: '<rootDir>/dev/testing/stop-server.ts',
};

module.exports = {
  projects: [
    createProject('screens', 'ios', { testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'] }),
    createProject('ios', 'ios', acceptanceOptions),
    createProject('android', 'android', acceptanceOptions),
  ],
};
