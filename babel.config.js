module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's generated migration index imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    // Metro keeps unused exports, so production imports each Paper component by its own path.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
