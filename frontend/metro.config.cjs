module.exports = {
  ...require('./metro.shared.cjs')(__dirname),
  // The address is compiled into the bundle, so a build for another server must not reuse cached modules.
  cacheVersion: process.env.API_URL ?? '',
};
