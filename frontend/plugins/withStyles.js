const {withNativeWind} = require('nativewind/metro');

/** Adds NativeWind to a Metro config. At 16 to the rem, `h-12` is 48 points. */
module.exports = function withStyles(metroConfig) {
  return withNativeWind(metroConfig, {input: './global.css', inlineRem: 16});
};
