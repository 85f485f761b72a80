const { require: requireTypeScript } = require("tsx/cjs/api");

const { readBuildSettings } = requireTypeScript("./buildSettings.ts", __filename);

/** Returns app.json unchanged, after failing the build if a production setting is missing. */
module.exports = ({ config }) => {
  readBuildSettings();
  return config;
};
