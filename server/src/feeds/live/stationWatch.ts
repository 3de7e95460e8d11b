import { MINUTE_MS, type StationTemp } from '@storm-alert/domain';

import type { FeedContext } from '../feed.ts';
import { SourceHealth } from './sourceHealth.ts';
import { currentReadings, type StationSource } from './stationSource.ts';

/** MeteoHub caches its answers this long. */
const POLL_MS = 10 * MINUTE_MS;

/** Follows one station source. Its last readings stand through a failure, until they are too old. */
export class StationWatch {
  readonly health: SourceHealth;
  readings: StationTemp[] = [];
  restMs = POLL_MS;

  constructor(
    private readonly source: StationSource,
    private readonly context: FeedContext,
  ) {
    this.health = new SourceHealth(source.name, context);
  }

  async poll(): Promise<void> {
    try {
      const readings = await currentReadings(this.source, this.context.clock.now());
      if (readings.length === 0) throw new Error('it has no current reading for the area');
      this.readings = readings;
      this.health.succeeded(Math.max(...readings.map(({ observedAt }) => Date.parse(observedAt))));
      this.restMs = POLL_MS;
    } catch (error) {
      this.restMs = this.health.status.lastError ? 2 * POLL_MS : POLL_MS;
      this.health.failed(error);
    }
  }
}
