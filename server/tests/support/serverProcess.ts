import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { builtPathOf } from '../../src/entries.ts';

const FEEDS = ['DPC', 'ARPA', 'OPERA', 'METEOHUB', 'ESOH'];

/** Every live feed's setting, pointed at one address. */
export const feedsAt = (url) =>
  Object.fromEntries(
    FEEDS.map((feed) => [`STORM_ALERT_${feed}_URL`, `${url}/${feed.toLowerCase()}`]),
  );

/** Runs the real command. It never inherits a database, push credentials or the agencies' addresses. */
export async function spawnCommand(args, env = {}, wrapper = []) {
  const index = args.indexOf('--feed');
  if (
    (index < 0 || args[index + 1] === 'live') &&
    !FEEDS.every((feed) => env[`STORM_ALERT_${feed}_URL`])
  ) {
    throw new Error('A test must name a feed, or point every live feed at its own server');
  }
  const [program, ...rest] = [...wrapper, process.execPath, builtPathOf('storm-alert'), ...args];
  const child = spawn(program, rest, {
    env: {
      PATH: process.env.PATH,
      STORM_ALERT_NEW_DEVICES_PER_HOUR: '1e9',
      STORM_ALERT_WEB_DIR: process.env.STORM_ALERT_WEB_DIR,
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code);
  const end = (signal) => {
    child.kill(signal);
    return exited;
  };
  return {
    child,
    pid: child.pid,
    exited,
    output: () => output,
    stop: (signal = 'SIGTERM') => end(signal),
    kill: () => end('SIGKILL'),
  };
}

/** Resolves once the server answers with whatever radar it starts with. */
export async function startServerProcess(args, env, wrapper) {
  const server = await spawnCommand(['--port', '0', ...args], env, wrapper);
  const url = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = / at (http:\S+)\n/.exec(server.output())?.[1];
      if (address) resolve(address);
    });
    server.exited.then(() => reject(new Error(server.output())));
  });
  await (await fetch(`${url}/health`)).text();
  return { ...server, url };
}
