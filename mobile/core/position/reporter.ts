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
import { RETRY_DELAYS_MS, type SyncContext } from '../sync/syncer.ts';
import type { Fix } from './fix.ts';

const MOVED_KM = 1;
/** Counted from a report that arrived. */
const THROTTLE_MS = 5 * MINUTE_MS;
/** The server drops a position after two hours, so someone who stays put reports it again. */
const RENEW_AFTER_MS = HOUR_MS;
/** The server dates a position by its arrival, so an old fix would pass for a new one. */
const OLDEST_FIX_MS = 10 * MINUTE_MS;

export interface PositionReporter {
  /** Reports the fix if the rule calls for it, and retries if that fails. Never rejects. */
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
  let sending = false;
  let failures = 0;
  let latest: Fix;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isEnabled = (): boolean => store.getState().settings.currentPosEnabled;
  const isRegistered = (): boolean => syncStateOf(store.getState().outbox, DEVICE) === 'synced';
  // Unsigned, so that a clock set back cannot hold reports up.
  const sinceMs = (timeMs: number): number => Math.abs(now() - timeMs);
  const retryDelayMs = (): number =>
    RETRY_DELAYS_MS[Math.min(Math.max(failures, 1), RETRY_DELAYS_MS.length) - 1]!;

  function isDue(fix: Fix): boolean {
    const { lastReport } = store.getState();
    if (sending || !isEnabled() || !isOnline() || now() - fix.takenMs > OLDEST_FIX_MS) return false;
    if (!lastReport) return true;
    const ageMs = sinceMs(lastReport.atMs);
    if (ageMs < THROTTLE_MS) return false;
    return renewalDue || ageMs >= RENEW_AFTER_MS || haversineKm(lastReport, fix) > MOVED_KM;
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

  async function reportLatest(): Promise<void> {
    if (!isDue(latest)) return;
    clearTimeout(retryTimer);
    const point = { lat: latest.lat, lon: latest.lon };
    const report: PositionReport = { ...point, atMs: now() };
    const { lastReport } = store.getState();
    const wasRegistered = isRegistered();
    sending = true;
    store.setState({ lastAttemptMs: report.atMs });
    // One report from outside clears the server's copy. It need not follow the user any further.
    const stillOutside = lastReport !== null && !isInCoverage(lastReport) && !isInCoverage(point);
    let agreed = stillOutside || (await send(point));
    // A second go, after registering, if the first found the device forgotten.
    if (!agreed && wasRegistered && !isRegistered()) agreed = await send(point);
    sending = false;
    if (!isEnabled()) return;
    if (agreed) {
      [failures, renewalDue] = [0, false];
      store.setState({ lastReport: report });
    } else {
      failures += 1;
      retryTimer = setTimeout(() => void reportLatest(), retryDelayMs());
    }
  }

  async function offer(fix: Fix): Promise<void> {
    latest = fix;
    // Judged by the clock, since a phone stops the timers of an app in the background.
    const { lastAttemptMs } = store.getState();
    if (lastAttemptMs === null || sinceMs(lastAttemptMs) >= retryDelayMs()) await reportLatest();
  }

  return { offer, renew: () => (renewalDue = true) };
}
