const { withNativeWind } = require('nativewind/metro');

const { getBaseConfig } = require('./metro.base');

// NativeWind's default `inlineRem` is 14, which would make `h-12` 42 pt instead of 48 pt.
module.exports = withNativeWind(getBaseConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
