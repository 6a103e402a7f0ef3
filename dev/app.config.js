const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, userInterfaceStyle } = getConfig(path.join(__dirname, '..')).exp;

// Native settings come from the root config, through the development build.
module.exports = { name, slug, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
