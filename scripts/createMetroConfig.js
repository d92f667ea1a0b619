const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = path.join(__dirname, '..');

/** Creates the Metro config of an entry point: the repository root, or dev/. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [ROOT_DIRECTORY];
  // expo-sqlite's browser build imports a .wasm file.
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/]node_modules[\\/]/,
  ].flat();

  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
