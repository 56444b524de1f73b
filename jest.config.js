const { createPhoneProject } = require('./test/phone/jestProject');

const onNode = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(kdbush|geokdbush|tinyqueue|@react-native-async-storage)/)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.dev', '<rootDir>/.cache', '<rootDir>/build'],
};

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
    ...['android', 'ios'].map(platform => ({
      ...createPhoneProject(platform),
      modulePathIgnorePatterns: onNode.modulePathIgnorePatterns,
    })),
  ],
};
