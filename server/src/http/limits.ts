import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from './api.ts';
import { credentialOf } from './auth.ts';
import { Refused } from './errors.ts';

const CLIENTS_COUNTED = 100_000;

interface Limit {
  max: number;
  what: string;
  period: '1 minute' | '10 minutes' | '1 hour';
  from: 'device' | 'address';
}

/** By id and secret together, so that nobody can use up another's allowance. */
const byDevice = {
  keyGenerator: (request: FastifyRequest) => Object.values(credentialOf(request)).join(),
};

/** Gives a function that counts a request, and refuses it once the allowance is spent. */
export function limitOf(
  api: Api,
  { max, what, period, from }: Limit,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  // The library reads `cache` here too, though its type for this call leaves it out.
  const options = {
    max,
    timeWindow: period,
    cache: CLIENTS_COUNTED,
    ...(from === 'device' && byDevice),
  };
  const count = api.createRateLimit(options);
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new Refused(429, {
      code: 'rate_limited',
      message: `More than ${max} ${what} in ${period} from this ${from}`,
    });
  };
}

/**
 * Counts an address's requests in three groups, so that reading the radar cannot use up the allowance
 * for saving. By default 2,000 phones behind one carrier's address can open the app in a minute.
 */
export function limitAddresses(api: Api, perMinute: number | undefined): void {
  const counter = (usualMax: number): ReturnType<typeof limitOf> =>
    limitOf(api, {
      max: perMinute ?? usualMax,
      what: 'requests',
      period: '1 minute',
      from: 'address',
    });
  const [countDevice, countHealth, countPublic] = [
    counter(20_000),
    counter(20_000),
    counter(200_000),
  ];
  api.addHook('onRequest', (request, reply) => {
    const { schema, url } = request.routeOptions;
    const count = schema?.security ? countDevice : url === '/health' ? countHealth : countPublic;
    return count(request, reply);
  });
}
