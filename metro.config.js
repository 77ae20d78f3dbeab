const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Socket.IO reads a URL's path as a namespace, so the address must be an origin.
const isHttpsOrigin = /^https:\/\/[^\s/?#]+$/.test(apiUrl);

if (process.env.NODE_ENV === 'production' && !isHttpsOrigin) {
  throw new Error(
    `A release build requires EXPO_PUBLIC_API_URL to be an HTTPS origin such as https://api.example.com, got "${apiUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);

// Transformed modules contain the inlined apiUrl, and Expo ignores --reset-cache when CI is set.
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

// The server's virtual environment has thousands of files that Metro would crawl and watch.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[/\\]\.venv([/\\]|$)/,
];

module.exports = config;
