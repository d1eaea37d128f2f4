module.exports = {
  name: 'Klaijai (development)',
  slug: 'klaijai-dev',
  scheme: 'klaijai',
  version: require('../../app.json').expo.version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};
