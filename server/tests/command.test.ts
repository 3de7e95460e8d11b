import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { version } from '../../package.json';
import { wallClock } from '../src/clock.ts';
import { serveAgencies } from './support/agencies.ts';
import { getJson } from './support/client.ts';
import { listen } from './support/loopback.ts';
import { paintStorms } from './support/paintStorms.ts';
import { geoTiffOf } from './support/radarFiles.ts';
import { scratchFolder } from './support/scratch.ts';
import { spawnCommand, startServerProcess } from './support/serverProcess.ts';

async function run(args, env) {
  const command = await spawnCommand(['--feed', 'stand-in', '--port', '0', ...args], env);
  onTestFinished(() => command.kill());
  return { code: await command.exited, output: command.output() };
}

it('prints its help and version', async () => {
  expect(await run(['--version'])).toEqual({ code: 0, output: `${version}\n` });
  expect((await run(['--help'])).output).toMatch(
    /--feed[^]*--until[^]*--pace[^]*--port[^]*--host[^]*--data/,
  );
});

function aFile() {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, 'not a key');
  return path;
}

it.each([
  ['an unknown option', () => run(['--prot', '80']), "unknown option '--prot'"],
  ['a wrong port', () => run(['--port', 'http']), 'from 0 to 65535'],
  ['an empty host', () => run(['--host', '']), 'Give an address'],
  ['a missing folder', () => run(['--feed', 'standin']), '--feed standin is not'],
  [
    'a time with no zone',
    () => run(['--feed', scratchFolder(), '--until', '2016-07-11T21:20']),
    'with its zone',
  ],
  ['--pace without a folder', () => run(['--pace', '1']), 'need --feed with a folder'],
  ['an archive in a file', () => run(['--archive', aFile()]), 'Cannot use the archive folder'],
  ['an archive with no name', () => run(['--archive', '']), 'Cannot use the archive folder'],
  [
    'an archive in the feed’s folder',
    (folder = scratchFolder()) => run(['--feed', folder, '--archive', `${folder}/`]),
    'folders of their own',
  ],
  [
    'a size that may be 1 or 1000',
    () => run(['--archive', scratchFolder(), '--archive-mb', '1.000']),
    'in digits alone',
  ],
  ['a size with no archive', () => run(['--archive-mb', '5']), 'needs --archive'],
  [
    'a busy port',
    async () => run(['--port', String(await listen(createServer()))]),
    'the port is in use',
  ],
  [
    'an unwritable folder',
    () => run(['--data', join(aFile(), 'data')]),
    'Cannot use the data folder',
  ],
  [
    'a wrong setting',
    () => run([], { STORM_ALERT_DPC_URL: 'radar' }),
    'STORM_ALERT_DPC_URL: expected an http',
  ],
  [
    'a misspelt setting',
    () => run([], { STORM_ALERT_FCM_KEY: 'x' }),
    'no setting STORM_ALERT_FCM_KEY',
  ],
  [
    'half of Apple’s settings',
    () => run([], { STORM_ALERT_APNS_TOPIC: 'app' }),
    'also needs STORM_ALERT_APNS_KEY_FILE',
  ],
  [
    'a wrong key file',
    () => run([], { STORM_ALERT_FCM_KEY_FILE: aFile() }),
    'is not a service account',
  ],
  [
    'a database that is not one',
    async () =>
      run([], {
        DATABASE_URL: `postgres://me:hush@127.0.0.1:${await listen(createServer((_, reply) => reply.end()))}/db`,
      }),
    'Cannot use the database',
  ],
])('stops with one line for %s', async (_, attempt, words) => {
  const { code, output } = await attempt();
  expect([code, output]).toEqual([1, expect.stringMatching(/^error: [^\n]+\n$/)]);
  expect(output).toContain(words);
  expect(output).not.toMatch(/hush|not a key/);
});

it.each(['SIGINT', 'SIGTERM'])(
  'says that no phone will be reached, and stops cleanly on %s',
  async (signal) => {
    const server = await startServerProcess(['--feed', scratchFolder()]);
    expect((await getJson(`${server.url}/health`)).push.warning).toContain(
      'no phone will be reached',
    );
    expect(await server.stop(signal)).toBe(0);
    expect(server.output()).toMatch(/no phone will be reached[^]*Stopped\.\n$/);
  },
);

it('starts in a shell that holds the app’s build settings', async () => {
  const config = readFileSync(join(import.meta.dirname, '../../mobile/app.config.ts'), 'utf8');
  const names = config.match(/STORM_ALERT_\w+/g);
  expect(names).toContain('STORM_ALERT_APP_ID');
  const env = Object.fromEntries(names.map((name) => [name, '1']));
  expect(await (await startServerProcess(['--feed', scratchFolder()], env)).stop()).toBe(0);
});

it('with no --feed, serves the live feeds', async () => {
  const sky = geoTiffOf(paintStorms([]));
  const { env } = await serveAgencies(wallClock, {
    dpc: () => sky,
    opera: () => 404,
    volume: () => 404,
  });
  const server = await startServerProcess(['--data', scratchFolder()], env);
  onTestFinished(() => server.stop());
  await expect.poll(async () => (await getJson(`${server.url}/frames`)).frames.length).toBe(25);
  expect((await getJson(`${server.url}/frames`)).mode).toBe('live');
});
