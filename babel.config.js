const {version: runtimeVersion} = require('@babel/runtime/package.json');

function readReleaseApiUrl() {
  const value = process.env.HARIBIYORI_API_URL ?? '';
  const url = URL.parse(value);
  if (url?.protocol !== 'https:') {
    throw new Error(
      `HARIBIYORI_API_URL must be an https:// URL in a release build, got "${value}"`,
    );
  }
  return url.origin + url.pathname.replace(/\/$/, '');
}

function inlineReleaseApiUrl({types}) {
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__RELEASE_API_URL__') {
          path.replaceWith(types.stringLiteral(readReleaseApiUrl()));
        }
      },
    },
  };
}

module.exports = {
  presets: [
    // Without the version, Babel assumes 7.0 and copies its newer helpers into each module.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: {production: {plugins: [inlineReleaseApiUrl]}},
};
