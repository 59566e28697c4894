// On Android, AsyncStorage refuses writes past 6 MB, which years of workouts exceed.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const SIZE_MB = '64';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      SIZE_MB,
    );
    return gradle;
  });
