function createProject(displayName, platform, options) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    // axios's React Native build has no adapter that works in Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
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
