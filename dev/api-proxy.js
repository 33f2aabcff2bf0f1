const { createProxyMiddleware } = require('http-proxy-middleware');

/**
 * Proxies /api to `target`, because the server binds to loopback and sends no CORS headers.
 * @param {string} target
 */
module.exports = function createApiProxy(target) {
  return createProxyMiddleware({ target, pathFilter: '/api/', pathRewrite: { '^/api': '' } });
};
