const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

/** Metro reads their `react-native` field, whose source Babel can compile to worklets. */
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-draggable-flatlist'];

function preferSource(manifest) {
  return SOURCE_PACKAGES.includes(manifest.name)
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, { defaultResolver, ...options }) =>
  resolveForReactNative(request, {
    ...options,
    packageFilter: preferSource,
    defaultResolver: (path, pathOptions) =>
      resolveForWorklets(path, { ...pathOptions, defaultResolver }),
  });
