import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawServerDefault,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { AlertService } from '../alerts/alertService.ts';
import type { ServerTime } from '../clock.ts';
import type { FeedChoice } from '../feeds/feed.ts';
import type { Log } from '../log.ts';
import type { PushAccounts } from '../push/accounts.ts';
import type { Published } from '../runs/published.ts';
import type { Settings } from '../settings.ts';
import type { Store } from '../store/store.ts';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ApiDeps extends Pick<Store, 'db' | 'flush'> {
  choice: FeedChoice;
  settings: Settings;
  published: Published;
  alerts: AlertService;
  accounts: PushAccounts;
  time: ServerTime;
  log: Log;
  /** Resolves once a replay's or the stand-in's first hour is in. */
  started: Promise<void>;
}
