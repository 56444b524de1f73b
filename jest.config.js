const onNode = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(kdbush|geokdbush|tinyqueue|@react-native-async-storage)/)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.dev', '<rootDir>/.cache', '<rootDir>/build'],
};

const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  '@expo/html-elements',
  '@rnmapbox',
  'standard-navigation',
  '@?firebase',
];

const onPhone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFiles: ['<rootDir>/test/phone/hermes.js', '<rootDir>/test/phone/nativeModules.js'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})(?!.*\\.mjs$)`],
  // Firestore's React Native build talks through XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^firebase/firestore$': require.resolve('@firebase/firestore') },
  modulePathIgnorePatterns: onNode.modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,src,dev}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{server,model,rules,indexes,contracts}/**/*.test.ts'],
    },
    onPhone('android'),
    onPhone('ios'),
  ],
};
