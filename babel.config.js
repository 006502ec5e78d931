module.exports = function getBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's barrel imports so that release bundles hold only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
