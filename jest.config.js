const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function defineNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    moduleNameMapper,
  };
}

function definePlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/device/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/device/setup.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  // With an empty cache, the first render of a test file also compiles React Native components.
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit'),
    defineNodeProject('build'),
    definePlatformProject('ios', 'android'),
    definePlatformProject('android', 'ios'),
  ],
};
