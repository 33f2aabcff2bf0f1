const path = require('node:path');

const config = require('../metro.base')(__dirname);
const createApiProxy = require('./api-proxy');

config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

// API_URL is unset during a static export.
if (process.env.API_URL) {
  const apiProxy = createApiProxy(process.env.API_URL);
  // Without its middleware, NativeWind writes a stylesheet that Metro may not have indexed yet.
  const addNativeWindMiddleware = config.server.enhanceMiddleware;
  config.server.enhanceMiddleware = (metroMiddleware, metroServer) => {
    const middleware = addNativeWindMiddleware(metroMiddleware, metroServer);
    return (request, response, next) =>
      apiProxy(request, response, () => middleware(request, response, next));
  };
}

module.exports = config;
