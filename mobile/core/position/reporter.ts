import {
  haversineKm,
  HOUR_MS,
  isInCoverage,
  MINUTE_MS,
  OUTSIDE_COVERAGE,
  type Point,
} from '@storm-alert/domain';

import { isUnknownDevice } from '../api/deviceApi.ts';
import { Refusal } from '../api/request.ts';
import { withDeviceQueued } from '../stored/edits.ts';
import { syncStateOf } from '../stored/outbox.ts';
import { DEVICE, type PositionReport } from '../stored/schema.ts';
import type { SyncContext } from '../sync/syncer.ts';
import type { Fix } from './fix.ts';

const MOVED_KM = 1;
const THROTTLE_MS = 5 * MINUTE_MS;
/** The server drops a position after two hours, so someone who stays put reports it again. */
const RENEW_AFTER_MS = HOUR_MS;
/** The server dates a position by its arrival, so an old fix would pass for a new one. */
const OLDEST_FIX_MS = 10 * MINUTE_MS;

export interface PositionReporter {
  /** Reports the fix if the rule calls for it. Never rejects. */
  offer(fix: Fix): Promise<void>;
  /** Has the next fix that the throttle allows reported, moved or not. */
  renew(): void;
}

interface Context extends Pick<SyncContext, 'store' | 'api' | 'isOnline'> {
  sync: () => Promise<void>;
  now: () => number;
}

export function createPositionReporter(context: Context): PositionReporter {
  const { store, api, isOnline, sync, now } = context;
  let renewalDue = false;

  const isEnabled = (): boolean => store.getState().settings.currentPosEnabled;
  const isRegistered = (): boolean => syncStateOf(store.getState().outbox, DEVICE) === 'synced';
  // Unsigned, so that a clock set back cannot hold reports up.
  const sinceMs = (timeMs: number): number => Math.abs(now() - timeMs);

  function isDue(fix: Fix): boolean {
    const { lastReport, lastAttemptMs } = store.getState();
    if (!isEnabled() || !isOnline() || now() - fix.takenMs > OLDEST_FIX_MS) return false;
    if (lastAttemptMs !== null && sinceMs(lastAttemptMs) < THROTTLE_MS) return false;
    if (!lastReport || renewalDue) return true;
    return haversineKm(lastReport, fix) > MOVED_KM || sinceMs(lastReport.atMs) >= RENEW_AFTER_MS;
  }

  /** Resolves to whether the server now agrees with the point. */
  async function send(point: Point): Promise<boolean> {
    // The server must hear that the toggle is on before it will keep a position.
    if (!isRegistered()) await sync();
    if (!isRegistered() || !isEnabled()) return false;
    try {
      await api.reportPosition(point);
      return true;
    } catch (error) {
      if (isUnknownDevice(error)) store.setState(withDeviceQueued);
      return error instanceof Refusal && error.code === OUTSIDE_COVERAGE.code;
    }
  }

  async function offer(fix: Fix): Promise<void> {
    if (!isDue(fix)) return;
    const point = { lat: fix.lat, lon: fix.lon };
    const report: PositionReport = { ...point, atMs: now() };
    const { lastReport } = store.getState();
    store.setState({ lastAttemptMs: report.atMs });
    // One report from outside clears the server's copy. It need not follow the user any further.
    const stillOutside = lastReport !== null && !isInCoverage(lastReport) && !isInCoverage(point);
    let agreed = stillOutside || (await send(point));
    // A second go, after registering, if the first found the device forgotten.
    if (!agreed && !isRegistered()) agreed = await send(point);
    if (!agreed || !isEnabled()) return;
    renewalDue = false;
    store.setState({ lastReport: report });
  }

  return { offer, renew: () => (renewalDue = true) };
}
