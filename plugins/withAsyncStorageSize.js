const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's default of 6 MB would fill after a few years of history. */
const DATABASE_SIZE_MB = "256";

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
