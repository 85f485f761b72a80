const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require("../app.json").expo;

/** Runs in a browser and in Expo Go, so the native settings do not apply. */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  plugins: [["expo-router", { sitemap: false }]],
};
