module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper controls that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
