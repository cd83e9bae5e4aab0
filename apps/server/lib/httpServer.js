import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

import { OperatorError } from './errors.js';

const CLOSE_DEADLINE_MS = 10_000;

/**
 * Express swaps the prototype of every request and response, which defeats V8's inline caches for
 * all code that touches them. Objects made with that prototype from the start need no swap.
 */
function messageClassesOf(app) {
  function subclass(Base, prototype) {
    class Message extends Base {}
    Object.setPrototypeOf(Message.prototype, prototype);
    return Message;
  }
  const IncomingMessage = subclass(http.IncomingMessage, app.request);
  const ServerResponse = subclass(http.ServerResponse, app.response);
  Object.assign(app, { request: IncomingMessage.prototype, response: ServerResponse.prototype });
  return { IncomingMessage, ServerResponse };
}

/** Serves the app. `close()` takes no more connections and resolves when open requests are done. */
export async function listen(app, { HOST, PORT }) {
  const server = http.createServer({
    ...messageClassesOf(app),
    requestTimeout: 10_000,
    connectionsCheckingInterval: 1000,
    // Longer than the usual 60 s of a proxy, which would otherwise reuse a closing connection.
    keepAliveTimeout: 65_000,
  });

  let openReplies = 0;
  function dropIdleOnceDrained() {
    if (!server.listening && openReplies === 0) server.closeIdleConnections();
  }
  function onReplyClosed() {
    openReplies -= 1;
    dropIdleOnceDrained();
  }
  server.on('request', (req, res) => {
    openReplies += 1;
    res.on('close', onReplyClosed);
    if (!server.listening) res.setHeader('Connection', 'close');
    app(req, res);
  });

  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (cause) {
    throw new OperatorError(`Can't listen on ${HOST}:${PORT} (${cause.code}); set another PORT or HOST.`, { cause });
  }

  async function close() {
    const deadline = setTimeout(() => server.closeAllConnections(), CLOSE_DEADLINE_MS);
    // http's own close() counts a reply still queued for a slow phone as idle, and cuts it short.
    net.Server.prototype.close.call(server);
    dropIdleOnceDrained();
    await once(server, 'close');
    clearTimeout(deadline);
  }

  return { port: server.address().port, close };
}
