const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require("../app.json").expo;

/** Runs in a browser and in Expo Go, so the native settings and config plugins do not apply. */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
