const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@noble',
  '@shopify',
  'standard-navigation',
];

function createProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    testMatch: directories.map((directory) => `<rootDir>/test/app/${directory}/*.test.ts?(x)`),
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    // Sockets are real, and need these to run.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [createProject('ios', ['unit', 'screens', 'device']), createProject('android', ['device'])],
};
