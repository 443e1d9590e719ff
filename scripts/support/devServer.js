import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { setTimeout as delay } from "node:timers/promises";

import { PROJECT_DIRECTORY } from "./projectDirectory";

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

const findFreePort = async () => {
  const server = net.createServer().listen(0);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
};

const isResponding = (url) =>
  fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );

/** Runs `npm run dev` on a free port. Resolves with `{ url, stop }` once it answers. */
export const startDevServer = async (expoFlags = []) => {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn("npm", ["run", "dev", "--", "--port", String(port), ...expoFlags], {
    cwd: PROJECT_DIRECTORY,
    // Jest's NODE_ENV=test would change how Babel builds the bundle. CI turns off file watching.
    env: { ...process.env, NODE_ENV: undefined, CI: "1" },
    detached: true,
  });
  const exit = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));

  // The negative id addresses the process group: npm and the Expo process that it started.
  const killServer = () => child.exitCode === null && process.kill(-child.pid);
  process.once("exit", killServer);
  const stop = async () => {
    process.off("exit", killServer);
    killServer();
    await exit;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The dev server did not start at url=${url}:\n${output}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stop };
};
