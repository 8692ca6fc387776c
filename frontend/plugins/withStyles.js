const {withNativeWind} = require('nativewind/metro');

/**
 * Adds NativeWind to a Metro config. On phones it applies no style unless Expo
 * is started from inside the folder of that config.
 */
module.exports = function withStyles(metroConfig) {
  return withNativeWind(metroConfig, {
    input: require.resolve('../global.css'),
    // So that `h-12` is 48 points.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
