const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "512" };

/** Raises Android's 6 MB AsyncStorage limit, so that the replica can hold a large yard's stock. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, PROPERTY] };
  });
};
