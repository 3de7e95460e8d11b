import { once } from 'node:events';

import { onTestFinished } from 'vitest';

/** Starts an HTTP or HTTP/2 server on a free loopback port until the test ends. */
export async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections?.();
  });
  return server.address().port;
}
