import { hash } from 'node:crypto';

import { MIN_SECRET_LENGTH } from '@storm-alert/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { findDevice } from '../store/devices.ts';
import type { Db, DeviceRow } from '../store/tables.ts';
import { Refused } from './errors.ts';

export const idSchema = z.uuid().toLowerCase();

export const idParams = z.object({ id: idSchema });

/** Marks a route in the OpenAPI document as one that needs the device's secret. */
export const security = [{ device: [] }];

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

/** Undefined for an id that is not registered. A wrong secret is refused. */
export async function deviceOf(db: Db, request: FastifyRequest): Promise<DeviceRow | undefined> {
  const { id, secretHash } = credentialOf(request);
  const device = await findDevice(db, id);
  if (device && device.secretHash !== secretHash) throw unknownDevice();
  return device;
}

export async function requireDevice(db: Db, request: FastifyRequest): Promise<DeviceRow> {
  const device = await deviceOf(db, request);
  if (!device) throw unknownDevice();
  return device;
}
