// app.json holds the settings. This adds those that are worked out.
const { version } = require('./package.json');

// A phone installs an update only if its build number is no lower. 1.2.0 gives 10200.
const buildNumber = version.split('.').reduce((number, part) => 100 * number + Number(part), 0);
const basePath = (process.env.BASE_PATH ?? '').trim().split('/').filter(Boolean).join('/');

module.exports = ({ config }) => ({
  ...config,
  version,
  ios: { ...config.ios, buildNumber: String(buildNumber) },
  android: { ...config.android, versionCode: buildNumber },
  experiments: { ...config.experiments, baseUrl: basePath && `/${basePath}` },
});
