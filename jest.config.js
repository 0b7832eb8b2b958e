const preset = require('jest-expo/ios/jest-preset');

const ESM_PACKAGES = '@rn-primitives|lucide-react-native|@shopify/flash-list|d3-|internmap';
const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

const sharedConfig = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['./test/support/jest-setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ...otherPatterns,
  ],
  // The preset stubs fetch, so requests go through the Node build of axios.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};

module.exports = {
  // On two cores, the default would be one worker.
  maxWorkers: 2,
  testTimeout: 60000,
  projects: [
    { ...sharedConfig, displayName: 'unit', roots: ['<rootDir>/src'] },
    {
      ...sharedConfig,
      displayName: 'integration',
      roots: ['<rootDir>/test'],
      setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, './test/support/screen-setup.ts'],
      globalSetup: './test/support/start-api-server.ts',
      globalTeardown: './test/support/stop-api-server.ts',
    },
  ],
};
