import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import serveFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import fastify, { type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import { alertRoutes } from './alertRoutes.ts';
import type { Api, ApiDeps } from './api.ts';
import { deviceRoutes } from './deviceRoutes.ts';
import { BODY_LIMIT_BYTES, errorHandler, Refused } from './errors.ts';
import { healthRoute } from './healthRoute.ts';
import { limitAddresses, limitOf } from './limits.ts';
import { placeRoutes } from './placeRoutes.ts';
import { privacyRoute } from './privacyRoute.ts';
import { radarRoutes } from './radarRoutes.ts';

const REQUEST_TIMEOUT_MS = 20_000;
const DEVICE_REQUESTS_PER_MINUTE = 600;

const asksForPage = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && (headers.accept ?? '').includes('text/html');

/** The browser build. Its routes are not files, so a page that is not found is the app's to draw. */
async function serveApp(api: Api, root: string): Promise<void> {
  const built = existsSync(join(root, 'index.html'));
  if (built) {
    await api.register(serveFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      // All but the page and the map's worker have a hash in their name.
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          /[.-][\da-f]{32}[.@]/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  api.setNotFoundHandler((request, reply) => {
    if (built && asksForPage(request)) return reply.sendFile('index.html');
    throw new Refused(404, { code: 'not_found', message: 'No such route' });
  });
}

/** The routes that act for one device, proven by its secret. */
function privateRoutes(api: Api, deps: ApiDeps): void {
  api.addHook('onRequest', (request, reply, done) => {
    // `/places` is also a page of the browser build.
    if (asksForPage(request) && !request.headers.authorization) return reply.callNotFound();
    reply.header('cache-control', 'no-store');
    done();
  });
  api.addHook(
    'onRequest',
    limitOf(api, {
      max: DEVICE_REQUESTS_PER_MINUTE,
      what: 'requests',
      period: '1 minute',
      from: 'device',
    }),
  );
  // A change is acknowledged only when it would survive a power cut.
  api.addHook('onSend', async ({ method }, { statusCode }) => {
    if (method !== 'GET' && statusCode < 300) await deps.flush();
  });
  for (const routes of [deviceRoutes, placeRoutes, alertRoutes]) routes(api, deps);
}

export async function createApi(deps: ApiDeps): Promise<Api> {
  const { settings, log } = deps;
  const api = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.STORM_ALERT_TRUST_PROXY ?? false,
    frameworkErrors: errorHandler(log),
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  // Replies are built from typed values; their schemas serve the types and the OpenAPI document.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(errorHandler(log));
  // Some clients name a type on a DELETE that has no body.
  api.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  api.addHook(
    'onRequest',
    async (_, reply) => void reply.header('x-content-type-options', 'nosniff'),
  );

  // No cookies are used, so another site's page gains nothing by calling.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  await api.register(rateLimit, { global: false });
  limitAddresses(api, settings.STORM_ALERT_REQUESTS_PER_MINUTE);
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Storm Alert', version },
      components: { securitySchemes: { device: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const routes of [radarRoutes, privateRoutes, healthRoute, privacyRoute])
    await api.register(async (scope) => routes(scope as Api, deps));
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  await serveApp(api, resolve(settings.STORM_ALERT_WEB_DIR ?? join(import.meta.dirname, 'web')));
  return api;
}
