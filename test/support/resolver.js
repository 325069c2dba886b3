const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Firebase gets its Node builds, which can reach the emulators from a test. */
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    /^(@?firebase|jose|uuid)/.test(request)
      ? { ...options, conditions: ['node', 'require', 'default'] }
      : options,
  );
