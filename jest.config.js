const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testFilePattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformedPackages, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [testFilePattern],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '\\.css$': '<rootDir>/test/emptyModule.js' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [
      transformedPackages.replace('(?!(', '(?!(nativewind|@gorhom|@shopify|@flyerhq|@sentry|'),
      ...otherPatterns,
    ],
  };
}

// Screens (.tsx) run under both platforms' presets. Plain modules (.ts) run once.
module.exports = {
  projects: [createProject('ios', '**/*.test.{ts,tsx}'), createProject('android', '**/*.test.tsx')],
  testTimeout: 120_000,
};
