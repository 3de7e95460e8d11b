import { newPhone } from './app.ts';
import { serveStorm } from './mapSession.ts';
import { allSent, watchNotifications } from './phoneUser.ts';
import { seedInstall } from './seed.ts';
import { offsetByKm } from '@storm-alert/domain';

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
  const { url, publish } = await serveStorm({ frames: 1, storms: () => [] });
  return { url, publish: (...storms) => publish(storms) };
}

/** An install that is past onboarding, open at `path`, with its places synced to a server of its own. */
export async function installApp({
  places = [],
  path = '/places',
  before = async (_page) => {},
  ...options
} = {}) {
  const [server, page] = await Promise.all([serveWeather(), newPhone(options)]);
  const notifications = await watchNotifications(page);
  await seedInstall(page, { places });
  await before(page);
  await Promise.all([page.waitForResponse('**/devices'), page.goto(server.url + path)]);
  await allSent(page);
  return { page, notifications, ...server };
}
