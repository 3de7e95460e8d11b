import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Sends what was compressed once for everyone. The rare client without gzip has it unpacked. */
export async function sendGzipped(
  reply: FastifyReply,
  gzipped: Uint8Array,
  type = 'application/json',
): Promise<FastifyReply> {
  reply.type(type).header('vary', 'accept-encoding');
  return TAKES_GZIP.test(reply.request.headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(await promisify(gunzip)(gzipped));
}
