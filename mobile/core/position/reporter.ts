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
import { withCheckIn } from '../stored/edits.ts';
import { syncStateOf } from '../stored/outbox.ts';
import { DEVICE } from '../stored/schema.ts';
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
  /** Reports the fix if the rule calls for it. After a failure, a later offer is the retry. Never rejects. */
  offer(fix: Fix): Promise<void>;
  /** Has the next fix that the throttle allows reported, moved or not. */
  renew(): void;
}

interface Context extends Pick<SyncContext, 'store' | 'api' | 'isOnline' | 'now'> {
  flush: () => Promise<void>;
}

export function createPositionReporter(context: Context): PositionReporter {
  const { store, api, isOnline, flush, now } = context;
  let renewalDue = false;
  let sending = false;
  let [failures, failedMs] = [0, 0];

  const isEnabled = (): boolean => store.getState().settings.currentPosEnabled;
  // Unsigned, so that a clock set back cannot hold reports up.
  const sinceMs = (timeMs: number): number => Math.abs(now() - timeMs);
  const retryDelayMs = (): number => RETRY_DELAYS_MS.slice(0, failures).at(-1) ?? 0;

  function isDue(fix: Fix): boolean {
    const { lastReport } = store.getState();
    if (sending || !isEnabled() || !isOnline() || now() - fix.takenMs > OLDEST_FIX_MS) return false;
    // In both cases the server holds no position, so waiting would cost alerts.
    if (!lastReport || (!isInCoverage(lastReport) && isInCoverage(fix))) return true;
    const ageMs = sinceMs(lastReport.atMs);
    if (ageMs < THROTTLE_MS) return false;
    return renewalDue || ageMs >= RENEW_AFTER_MS || haversineKm(lastReport, fix) > MOVED_KM;
  }

  /** Resolves to whether the server now agrees with the point. */
  async function send(point: Point, mayRegister = true): Promise<boolean> {
    // The server must hear that the toggle is on before it will keep a position.
    await flush();
    if (syncStateOf(store.getState().outbox, DEVICE) !== 'synced' || !isEnabled()) return false;
    try {
      await api.reportPosition(point);
      return true;
    } catch (error) {
      if (!isUnknownDevice(error) || !mayRegister)
        return error instanceof Refusal && error.code === OUTSIDE_COVERAGE.code;
      store.setState(withCheckIn);
      return send(point, false);
    }
  }

  async function offer(fix: Fix): Promise<void> {
    if (sinceMs(failedMs) < retryDelayMs() || !isDue(fix)) return;
    const point = { lat: fix.lat, lon: fix.lon };
    const { lastReport } = store.getState();
    // One report from outside clears the server's copy. It need not follow the user any further.
    const stillOutside = lastReport !== null && !isInCoverage(lastReport) && !isInCoverage(point);
    sending = true;
    const agreed = stillOutside || (await send(point));
    sending = false;
    if (!isEnabled()) return;
    if (agreed) {
      [failures, renewalDue] = [0, false];
      store.setState({ lastReport: { ...point, atMs: now() } });
    } else {
      [failures, failedMs] = [failures + 1, now()];
    }
  }

  return { offer, renew: () => (renewalDue = true) };
}
