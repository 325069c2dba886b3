const path = require('node:path');

const shared = {
  rootDir: path.resolve(module.path, '../..'),
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['<rootDir>/test/support/network.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@test/(.*)$': '<rootDir>/test/support/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dev|apps/\\w+)/dist/'],
};

exports.node = { ...shared, testEnvironment: 'node', transform: { '\\.ts$': '@swc/jest' } };

exports.phone = {
  ...shared,
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/support/phone/environment.js',
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@gorhom))',
  ],
  setupFiles: [...shared.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/native-modules.ts'],
};
