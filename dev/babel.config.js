const [[presetName, presetOptions]] = require("../babel.config").presets;

// Inline requires do not defer default imports, through which react-native-web loads all its parts.
const web = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = { presets: [[presetName, { ...presetOptions, web }]] };
