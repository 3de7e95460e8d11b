import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { offsetByKm, SLOT_MS } from '@storm-alert/domain';
import { expect, onTestFinished } from 'vitest';

import { writeStormFrame } from '../../server/tests/support/radarFiles.ts';
import { startServerProcess } from '../../server/tests/support/serverProcess.ts';
import { finishOnboarding, newPhone } from './app.ts';
import { watchNotifications } from './phoneUser.ts';

const PEAK_DBZ = { 3: 50, 4: 60 };
const STORM_RADIUS_KM = 4;

/** A storm that stands still, with its edge this far east of the point. */
export const stormNear = (point, edgeKm, intensity = 3) => ({
  ...offsetByKm(point, edgeKm + STORM_RADIUS_KM, 0),
  radiusKm: STORM_RADIUS_KM,
  peakDbz: PEAK_DBZ[intensity],
});

/** The real server on a clear sky at 16:00 in Rome. `publish` ingests the next frame. */
export async function serveWeather() {
  const folder = mkdtempSync(join(tmpdir(), 'storm-acceptance-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  let timeMs = Date.parse('2026-07-11T14:00:00Z');
  await writeStormFrame(folder, timeMs, []);
  const server = await startServerProcess(['--feed', folder]);
  onTestFinished(() => server.stop());

  async function ingested() {
    const latestMs = async () =>
      Date.parse((await (await fetch(`${server.url}/health`)).json()).latestFrame);
    await expect.poll(latestMs).toBe(timeMs);
  }
  await ingested();

  async function publish(...storms) {
    timeMs += SLOT_MS;
    await writeStormFrame(folder, timeMs, storms);
    await ingested();
  }
  return { url: server.url, publish };
}

/** A fresh install that has been through onboarding, with a server of its own. */
export async function installApp({ before = async (_page) => {}, ...options } = {}) {
  const server = await serveWeather();
  const page = await newPhone(options);
  const notifications = await watchNotifications(page);
  await before(page);
  await page.goto(server.url);
  await finishOnboarding(page);
  return { page, notifications, ...server };
}
