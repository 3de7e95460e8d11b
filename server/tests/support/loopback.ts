import { once } from 'node:events';
import { connect, createServer } from 'node:net';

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

/** Passes connections on to a loopback address, until a test breaks them as a network would. */
export async function relayTo(address) {
  const { hostname, port: farPort } = new URL(address);
  const links = [];
  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(farPort, hostname);
    near.pipe(far).pipe(near);
    links.push(...[near, far].map((socket) => socket.setNoDelay().on('error', () => {})));
  });
  const port = await listen(server);
  const cut = () => links.splice(0).forEach((socket) => socket.destroy());
  onTestFinished(cut);
  return {
    url: Object.assign(new URL(address), { hostname: '127.0.0.1', port }).href,
    /** The open connections pass nothing more, while new ones work. */
    silence: () => links.forEach((socket) => socket.unpipe()),
    goDown: () => server.close() && cut(),
    comeBack: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
