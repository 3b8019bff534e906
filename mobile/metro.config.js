const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// The same rem on phones as in the browser, so that both draw text at one size.
module.exports = withNativeWind(config, { input: './app/global.css', inlineRem: 16 });
