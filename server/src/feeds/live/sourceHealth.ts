import { toIso } from '@storm-alert/domain';

import { messageOf } from '../../log.ts';
import type { FeedContext, SourceStatus } from '../feed.ts';

/** One source's status. A fault is logged when it first shows, not at every try. */
export class SourceHealth {
  readonly status: SourceStatus;
  private readonly logged = new Set<string>();

  constructor(
    name: string,
    private readonly context: FeedContext,
  ) {
    this.status = { name, lastSuccessAt: null, delaySeconds: null, lastError: null };
  }

  succeeded(newestMs: number): void {
    const { clock, log } = this.context;
    if (this.status.lastError) log.info(`${this.status.name} works again.`);
    Object.assign(this.status, {
      lastSuccessAt: toIso(clock.now()),
      delaySeconds: Math.round((clock.now() - newestMs) / 1000),
      lastError: null,
    });
    this.logged.clear();
  }

  failed(cause: unknown): void {
    const message = messageOf(cause);
    if (!this.logged.has(message)) this.context.log.warn(`${this.status.name}: ${message}.`);
    this.logged.add(message);
    this.status.lastError = message;
  }
}
