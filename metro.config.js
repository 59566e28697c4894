const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite', 'rgba');

// A rem is 14 on phones by default; at 16 the browser shows what a phone shows.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
