// Babel must compile these too, since they ship as ES modules only.
const ES_MODULES = 'p-limit|yocto-queue';
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Metro reads this source too; the compiled copy hides its worklets from Babel.
  moduleNameMapper: {
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
