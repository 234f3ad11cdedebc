module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no loader for the import() calls that split the web bundle.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
