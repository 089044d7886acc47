const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Expo config plugin that sets the size limit of AsyncStorage on Android. */
const withAsyncStorageSize = (config, { megabytes }) =>
	withGradleProperties(config, gradleConfig => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(megabytes),
		);
		return gradleConfig;
	});

module.exports = withAsyncStorageSize;
