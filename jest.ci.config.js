const { projects, testTimeout } = require('./jest.config');

// Checks that need Python or data that the repository may not hold.
module.exports = {
  ...projects[0],
  testTimeout,
  testMatch: ['<rootDir>/test/ci/*.test.ts'],
  testPathIgnorePatterns: [],
};
