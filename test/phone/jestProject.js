/** Packages that ship Flow, TypeScript, JSX or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  '@expo/html-elements',
  '@rnmapbox',
  'standard-navigation',
  '@?firebase/',
];

const FLOW_SOURCES =
  'node_modules/(react-native|@react-native|@react-native-community/datetimepicker)/.*\\.js$';

const createSwcTransform = parser => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // Flow's type-only class fields must not be initialized to undefined.
        useDefineForClassFields: false,
      },
    },
  },
];

/** The Jest project that runs the app as `platform`, which is 'android' or 'ios'. */
exports.createPhoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  globalSetup: '<rootDir>/test/phone/createFixtures.ts',
  setupFiles: [
    '<rootDir>/test/phone/hermes.js',
    '<rootDir>/test/phone/nativeModules.js',
    '<rootDir>/test/phone/unrefTimers.js',
  ],
  setupFilesAfterEnv: [
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/test/phone/failOnConsoleError.js',
  ],
  // SWC compiles many times faster than Babel. `npm run check:release` covers the Babel build.
  transform: {
    [FLOW_SOURCES]: createSwcTransform({
      syntax: 'flow',
      jsx: true,
      all: true,
      enums: true,
      components: true,
    }),
    '\\.ts$': createSwcTransform({ syntax: 'typescript' }),
    '\\.tsx$': createSwcTransform({ syntax: 'typescript', tsx: true }),
    '\\.(js|jsx|mjs)$': createSwcTransform({ syntax: 'ecmascript', jsx: true }),
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})(?!.*\\.mjs$)`],
  moduleNameMapper: {
    '^@env$': '<rootDir>/test/phone/env.js',
  },
});
