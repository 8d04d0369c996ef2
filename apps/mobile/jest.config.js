const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

/** Returns the fixed-offset zone in which the current hour is 12. `Etc/GMT+3` is UTC−3. */
function getNoonTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

// The clock of a screen test starts at the real time. In this zone no run crosses midnight.
process.env.TZ = getNoonTimeZone();

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../../packages'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // Jest has no XMLHttpRequest, so requests reach the API stub through axios's Node build.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      // These packages resolve to ES modules under the react-native export condition.
      untransformedPackages.replace('(?!(', '(?!(@reduxjs|immer|react-redux|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // The first test of a file also transforms and loads the app's modules.
  testTimeout: 120_000,
  // Each file loads the whole app, so workers are recycled, even when there is only one.
  workerIdleMemoryLimit: '1.5GB',
};
