const { version } = require('../package.json');

module.exports = {
  name: 'Clearmere',
  slug: 'clearmere-dev',
  scheme: 'clearmere',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
};
