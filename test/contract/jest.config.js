const { transform, transformIgnorePatterns } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  testEnvironment: 'node',
  transform: { ...transform, '\\.[jt]s$': 'babel-jest' },
  transformIgnorePatterns,
  // Each file starts the real server and migrates its database.
  testTimeout: 60_000,
};
