import { afterAll, expect, onTestFinished } from 'vitest';

import { writeStormFrame } from '../../server/tests/support/radarFiles.ts';
import { scratchFolder } from '../../server/tests/support/scratch.ts';
import { startServerProcess } from '../../server/tests/support/serverProcess.ts';
import { newPhone } from './app.ts';
import { seedInstall } from './seed.ts';

import { MINUTE_MS, offsetByKm, toIso } from '@storm-alert/domain';

/** 16:00 in Rome. */
export const LATEST_MS = Date.parse('2026-07-11T14:00:00Z');
export const ASTI = { lat: 44.9009, lon: 8.2068 };
export const SPEED_KMH = 48;

/** Where the test storm is, so many minutes after the latest frame: 36 km west of Asti at 0. */
export const stormAt = (minutes) => offsetByKm(ASTI, -36 + (SPEED_KMH * minutes) / 60, 0);

export const at = (minutes) => LATEST_MS + minutes * MINUTE_MS;

export const SMALL = { viewport: { width: 360, height: 640 } };

export async function serve(args, atEnd = onTestFinished) {
  const server = await startServerProcess(args);
  atEnd(() => server.stop());
  return server;
}

/** A server on an hour of one strong storm heading east. `publish` adds the next frame. */
export async function serveStorm({
  gaps = [],
  frames = 13,
  storms = (minutes) => [{ ...stormAt(minutes), radiusKm: 6, peakDbz: 52 }],
  atEnd,
} = {}) {
  const folder = scratchFolder();
  const write = (minutes, sky = storms(minutes)) =>
    writeStormFrame(folder, LATEST_MS + minutes * MINUTE_MS, sky);
  for (let minutes = 5 - 5 * frames; minutes <= 0; minutes += 5)
    if (!gaps.includes(minutes)) await write(minutes);
  const server = await serve(['--feed', folder], atEnd);

  let latestMinutes = 0;
  async function publish(sky, afterMinutes = 5) {
    await write((latestMinutes += afterMinutes), sky);
    await expect
      .poll(server.output)
      .toContain(`Published ${toIso(LATEST_MS + latestMinutes * MINUTE_MS)}`);
  }
  return { ...server, publish };
}

let shared, stopShared;
afterAll(() => stopShared?.());

/** `serveStorm()`'s hour, from one server for all of a file's tests that publish nothing. */
export const sharedStorm = () => (shared ??= serveStorm({ atEnd: (stop) => (stopShared = stop) }));

/** The Map of an install that is past onboarding. `before` may set up routes or a clock. */
export async function openMap(
  server,
  { places = [], language, before = async () => {}, ...options } = {},
) {
  const page = await newPhone(options);
  const requests = [];
  page.on('request', (request) => requests.push(request.url().replace(server.url, '')));
  await seedInstall(page, { places, language });
  await before(page);
  await page.goto(server.url);
  return Object.assign(page, {
    radarRequests: () => requests.filter((url) => /^\/(radar|cells)/.test(url)),
  });
}

export const textOf = (page, testID) => page.getByTestId(testID).textContent();

export const expectText = (page, testID) => expect.poll(() => textOf(page, testID));
