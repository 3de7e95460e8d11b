import { isInCoverage, POSITION_LIFETIME_MS } from '@storm-alert/domain';

import type { PositionReport } from '../stored/schema.ts';

/** Whether the server holds a position that it would alert for, and if not, why. */
export function reportStatus(
  report: PositionReport | null,
  nowMs: number,
): 'known' | 'unknown' | 'outside' {
  if (!report || nowMs - report.atMs > POSITION_LIFETIME_MS) return 'unknown';
  return isInCoverage(report) ? 'known' : 'outside';
}
