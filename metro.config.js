const { getDefaultConfig } = require('expo/metro-config');

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (
  process.env.NODE_ENV === 'production' &&
  !(serverUrl.startsWith('https://') && URL.canParse(serverUrl))
) {
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL to be the server's https:// address, not "${serverUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);

// The address is written into the code, so code cached for another address must not be reused.
config.cacheVersion = serverUrl;

module.exports = config;
