const { AndroidConfig } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB by default. An import briefly holds two generations.
const STORAGE_SIZE_MB = 2048;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(STORAGE_SIZE_MB) }],
  'withStorageSize',
);
