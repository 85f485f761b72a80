module.exports = {
  presets: ["babel-preset-expo"],
  // Jest runs CommonJS, where `import()` is unavailable.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
