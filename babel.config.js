module.exports = {
  presets: [
    [
      "babel-preset-expo",
      // Outlining would move a callback out of its worklet, where the UI thread cannot call it.
      { "react-compiler": { environment: { enableFunctionOutlining: false } } },
    ],
  ],
  // Jest runs CommonJS, where `import()` is unavailable.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
