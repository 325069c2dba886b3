const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Firestore gets its browser build, which speaks WebChannel as a phone does. Its Node build speaks
 * gRPC, and the emulator now and then garbles a busy gRPC stream. Auth gets the preset's own build, and
 * the rest of Firebase gets Node's.
 */
function conditionsFor(request, usual) {
  if (/^@?firebase\/firestore/.test(request)) return ['browser', 'require', 'default'];
  if (/^@firebase\/auth/.test(request)) return usual;
  if (/^(@?firebase|jose|uuid)/.test(request)) return ['node', 'require', 'default'];
  return usual;
}

/** The prebuilt copy that Jest would take has lost its worklets. */
function asMetroDoes(manifest) {
  return { ...manifest, main: manifest['react-native'] };
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: request.endsWith('/ReanimatedSwipeable') ? asMetroDoes : options.packageFilter,
    conditions: conditionsFor(request, options.conditions),
  });
