module.exports = api => ({
  // NativeWind is off under Jest, where its preset would only wrap every element.
  presets: [
    'module:@react-native/babel-preset',
    ...(api.env('test') ? [] : ['nativewind/babel']),
  ],
  plugins: api.env('test') ? ['react-native-worklets/plugin'] : [],
});
