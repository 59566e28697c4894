const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTIES = {
  // AsyncStorage refuses writes past 6 MB, which years of workouts exceed.
  AsyncStorage_db_size_in_MB: '64',
  // The template's 512 MB of Metaspace can run out in a release build's Kotlin and lint tasks.
  'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
};

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    for (const [name, value] of Object.entries(PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, name, value);
    }
    return gradle;
  });
