// Europe/Zurich has daylight saving transitions, which the calendar tests depend on.
process.env.TZ = 'Europe/Zurich';

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['<rootDir>/test/{unit,component}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  testTimeout: 60000,
};
