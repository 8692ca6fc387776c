const {expo} = require('../app.json');

// Plugins and icons shape a native build, which is made from the parent.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: {bundleIdentifier: expo.ios.bundleIdentifier, supportsTablet: true},
  android: {package: expo.android.package},
  platforms: [...expo.platforms, 'web'],
};
