const path = require('node:path');

const config = require('../metro.base')(__dirname);
const createApiProxy = require('./api-proxy');

config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

// API_URL is unset during a static export.
if (process.env.API_URL) {
  const apiProxy = createApiProxy(process.env.API_URL);
  config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
    apiProxy(request, response, () => metroMiddleware(request, response, next));
}

module.exports = config;
