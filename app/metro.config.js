const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's fonts, for `expo start --web`.
config.resolver.assetExts.push('woff2');

config.resolver.resolveRequest = (context, name, platform) => {
  // Only here is it known that a build is both for a phone and for release.
  const isPhoneRelease = platform !== 'web' && !context.dev;
  if (
    isPhoneRelease &&
    name.endsWith('/serverUrl') &&
    !/^\s*https:\/\//i.test(process.env.SERVER_URL ?? '')
  ) {
    throw new Error('A release build needs SERVER_URL to be an https:// address.');
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
