const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.cache/', '<rootDir>/dist/'];
const NATIVE_TESTS = '**/*.native.test.{ts,tsx}';

// LiteRT.js does not load under jest-expo, so plain TypeScript runs in plain Node.
const plain = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
  modulePathIgnorePatterns,
  moduleNameMapper: alias,
  transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@litertjs|d3-|internmap|.*tfjs-core/dist/(?!tf-core)))',
  ],
};

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  modulePathIgnorePatterns,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/testing/phone-setup.ts'],
  moduleNameMapper: {
    '\\.(css|tflite|rgba)$': '<rootDir>/testing/asset-stub.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...alias,
  },
  // d3-shape ships as .mjs, which the preset leaves untransformed.
  transform: { '\\.mjs$': 'babel-jest', '\\.wav$': '<rootDir>/testing/asset-name.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@rn-primitives|nativewind|@shopify/flash-list|d3-|internmap))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    plain,
    phone('ios', [NATIVE_TESTS, '**/*.test.tsx']),
    // The screens are the same on both phones, but for how Setup is refused the camera.
    phone('android', [NATIVE_TESTS, '**/flows/session-setup.test.tsx']),
  ],
};
