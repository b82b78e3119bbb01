const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};
