const { dirname } = require('node:path');

const on = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: dirname(require.resolve('./package.json')),
  testMatch: ['<rootDir>/test/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
});

module.exports = {
  projects: [on('ios'), on('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 90_000,
  maxWorkers: 2,
};
