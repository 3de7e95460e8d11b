import type { ApiError } from '@storm-alert/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { messageOf, type Log } from '../log.ts';

export const BODY_LIMIT_BYTES = 4096;

/** A request that is turned down, with what the caller is told. */
export class Refused extends Error {
  constructor(
    readonly statusCode: number,
    readonly reason: ApiError,
  ) {
    super(reason.message);
  }
}

const KNOWN: Record<string, ApiError> = {
  FST_ERR_CTP_BODY_TOO_LARGE: {
    code: 'body_too_large',
    message: `body: larger than the limit of ${BODY_LIMIT_BYTES} bytes`,
  },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: {
    code: 'not_json',
    message: 'Content-Type: expected application/json',
  },
  FST_ERR_CTP_INVALID_JSON_BODY: { code: 'not_json', message: 'body: not valid JSON' },
};

function refusalOf(error: FastifyError): Refused | undefined {
  if (error instanceof Refused) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(
      ({ instancePath, message }) =>
        `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
    return new Refused(400, { code: 'invalid_field', message: faults.join('; ') });
  }
  const { statusCode = 500, code, message } = error;
  return statusCode < 500
    ? new Refused(statusCode, KNOWN[code] ?? { code: 'bad_request', message })
    : undefined;
}

/** Logs only the route's pattern and the fault, never an address, a body or a header. */
export function errorHandler(
  log: Log,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply {
  return (error, request, reply) => {
    const refusal = refusalOf(error);
    reply.header('cache-control', 'no-store').type('application/json');
    if (refusal) return reply.code(refusal.statusCode).send(refusal.reason);
    log.warn(`${request.method} ${request.routeOptions.url} failed: ${messageOf(error)}`);
    return reply.code(503).send({
      code: 'unavailable',
      message: 'The server could not do this just now; nothing was changed',
    });
  };
}
