import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";

import { runExpo } from "./phoneBuild";
import { PROJECT_DIRECTORY } from "./projectDirectory";

const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/web");
const CONTENT_TYPES = {
  ".html": "text/html",
  ".js": "text/javascript; charset=utf-8",
  ".wasm": "application/wasm",
};

/** Writes a production bundle of the dev entry to WEB_DIRECTORY. */
export const exportWebBundle = () =>
  runExpo(path.join(PROJECT_DIRECTORY, "dev"), [
    "export",
    "--platform",
    "web",
    "--output-dir",
    WEB_DIRECTORY,
  ]);

/** Serves WEB_DIRECTORY, plus `filePaths` by URL path, on loopback. Returns `{ url, stop }`. */
export const serveWebBundle = async (filePaths) => {
  const routes = { "/": path.join(WEB_DIRECTORY, "index.html"), ...filePaths };
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    const filePath = routes[pathname] ?? path.join(WEB_DIRECTORY, pathname);
    const headers = {
      "Content-Type": CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream",
      // An installed app downloads nothing at launch.
      "Cache-Control": "max-age=3600",
    };
    fs.readFile(filePath).then(
      (content) => response.writeHead(200, headers).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
};
