const path = require('node:path');

const shared = {
  rootDir: path.resolve(module.path, '../..'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev|apps/\\w+)/dist/'],
};

exports.node = { ...shared, testEnvironment: 'node', transform: { '\\.ts$': '@swc/jest' } };

exports.phone = {
  ...shared,
  preset: 'jest-expo',
  resolver: '<rootDir>/test/support/phone/resolver.js',
  testEnvironment: '<rootDir>/test/support/phone/environment.js',
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@gorhom))',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/native-modules.ts'],
};
