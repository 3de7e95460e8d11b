import { hash } from 'node:crypto';

import { MIN_SECRET_LENGTH } from '@storm-alert/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { findDevice } from '../store/devices.ts';
import type { Db } from '../store/tables.ts';
import { Refused } from './errors.ts';

export const idSchema = z.uuid().toLowerCase();

const BEARER = new RegExp(`^Bearer ([^.]+)\\.(\\S{${MIN_SECRET_LENGTH},256})$`, 'i');

export interface Credential {
  id: string;
  /** A random secret this long needs no slow hash, and comparing hashes leaks nothing of it. */
  secretHash: string;
}

export const unknownDevice = (): Refused =>
  new Refused(401, {
    code: 'unauthorized',
    message: 'Authorization: unknown device or wrong secret',
  });

export function credentialOf({ headers }: FastifyRequest): Credential {
  const [, deviceId, secret] = BEARER.exec(headers.authorization ?? '') ?? [];
  const id = idSchema.safeParse(deviceId).data;
  if (!id || !secret) {
    const message = `Authorization: expected "Bearer <deviceId>.<secret>", with a UUID and a secret of ${MIN_SECRET_LENGTH} to 256 characters`;
    throw new Refused(401, { code: 'unauthorized', message });
  }
  return { id, secretHash: hash('sha256', secret) };
}

export async function requireDevice(db: Db, request: FastifyRequest): Promise<void> {
  const { id, secretHash } = credentialOf(request);
  if ((await findDevice(db, id))?.secretHash !== secretHash) throw unknownDevice();
}
