const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, with Node's real network kept aside before the preset replaces it. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(...args) {
    super(...args);
    this.global.nodeNetwork = {
      fetch,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
      TextDecoder,
    };
  }
};
