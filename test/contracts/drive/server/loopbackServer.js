import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * Serves `handleRequest({ method, url, headers, body })` on a free loopback port. The handler
 * returns `{ status, headers?, json?, body? }`, `{ isReset: true }` or `{ isUnanswered: true }`.
 */
export const startLoopbackServer = async (handleRequest) => {
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const url = new URL(request.url, `http://${headers.host}`);
    const result = handleRequest({ method, url, headers, body: await buffer(request) });
    if (result.isReset) {
      request.socket.destroy();
    } else if (!result.isUnanswered) {
      const typeHeader = result.json && { "Content-Type": "application/json; charset=UTF-8" };
      response.writeHead(result.status, { ...typeHeader, ...result.headers });
      response.end(result.json ? JSON.stringify(result.json) : result.body);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
};
