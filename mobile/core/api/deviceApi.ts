import {
  alertDetailSchema,
  alertsReplySchema,
  placesReplySchema,
  testAlertReplySchema,
  type Alert,
  type AlertDetail,
  type DeviceBody,
  type PlaceBody,
  type Point,
  type TestAlertReply,
} from '@storm-alert/domain';

import type { SavedPlace } from '../stored/schema.ts';
import { Refusal, request } from './request.ts';

/** The server answers only once Apple or Google has, or has had its time. */
const TEST_ALERT_TIMEOUT_MS = 30_000;

/** The routes that act for one device. */
export interface DeviceApi {
  register(body: DeviceBody): Promise<unknown>;
  deleteDevice(): Promise<unknown>;
  places(): Promise<SavedPlace[]>;
  putPlace(id: string, body: PlaceBody): Promise<unknown>;
  deletePlace(id: string): Promise<unknown>;
  reportPosition(point: Point): Promise<unknown>;
  alerts(): Promise<Alert[]>;
  alert(id: string): Promise<AlertDetail>;
  sendTestAlert(): Promise<TestAlertReply['outcome']>;
}

export function isUnknownDevice(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

export function createDeviceApi(credential: () => Promise<string>): DeviceApi {
  async function call(
    method: string,
    path: string,
    body?: object,
    signal?: AbortSignal,
  ): Promise<Response> {
    const headers = {
      authorization: `Bearer ${await credential()}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    return request(path, { method, headers, body: body && JSON.stringify(body), signal });
  }
  const read = async (path: string): Promise<unknown> => (await call('GET', path)).json();

  return {
    register: (body) => call('POST', '/devices', body),
    deleteDevice: () => call('DELETE', '/devices'),
    places: async () => placesReplySchema.parse(await read('/places')).places,
    putPlace: (id, body) => call('PUT', `/places/${id}`, body),
    deletePlace: (id) => call('DELETE', `/places/${id}`),
    reportPosition: (point) => call('POST', '/position', point),
    alerts: async () => alertsReplySchema.parse(await read('/alerts')).alerts,
    alert: async (id) => alertDetailSchema.parse(await read(`/alerts/${encodeURIComponent(id)}`)),
    async sendTestAlert() {
      const signal = AbortSignal.timeout(TEST_ALERT_TIMEOUT_MS);
      const reply = await call('POST', '/alerts/test', undefined, signal);
      return testAlertReplySchema.parse(await reply.json()).outcome;
    },
  };
}
