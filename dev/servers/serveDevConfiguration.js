const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_HEADER = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/**
 * Answers the preview's request for its DevConfiguration. Metro also listens on the LAN and the configuration holds the
 * local server's password, so only loopback clients get it. The Host check prevents DNS rebinding.
 *
 * @param {string | undefined} configurationJson
 * @param {import('node:http').IncomingMessage} request
 * @param {import('node:http').ServerResponse} response
 * @returns {boolean} Whether the request was handled.
 */
function serveDevConfiguration(configurationJson, request, response) {
  if (request.url !== '/dev-configuration') return false;
  const isLoopback =
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) && LOOPBACK_HOST_HEADER.test(request.headers.host);
  // A browser adds Origin to a cross-origin request only.
  if (!isLoopback || request.headers.origin) response.writeHead(403).end();
  else
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' }).end(configurationJson);
  return true;
}

module.exports = { serveDevConfiguration };
