const shared = {
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dist'],
};

const createNativeProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|react-error-boundary))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

/** `*.test.ts` runs in Node. `*.test.tsx` runs under both native presets. */
module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
