const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// The form resolver requires these and the app imports them, which would bundle each twice.
const BUNDLED_ONCE = ['react-hook-form', 'valibot'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        BUNDLED_ONCE.includes(name) ? {...context, isESMImport: true} : context,
        name,
        platform,
      ),
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The browser's rem, so that the preview and the phone agree on sizes.
  inlineRem: 16,
});
