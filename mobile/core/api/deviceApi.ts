import {
  alertDetailSchema,
  alertsReplySchema,
  type Alert,
  type AlertDetail,
  type DeviceBody,
  type PlaceBody,
  type Point,
} from '@storm-alert/domain';

import { Refusal, request } from './request.ts';

/** The routes that act for one device. */
export interface DeviceApi {
  register(body: DeviceBody): Promise<unknown>;
  putPlace(id: string, body: PlaceBody): Promise<unknown>;
  deletePlace(id: string): Promise<unknown>;
  reportPosition(point: Point): Promise<unknown>;
  alerts(): Promise<Alert[]>;
  alert(id: string): Promise<AlertDetail>;
}

export function isUnknownDevice(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

export function createDeviceApi(credential: () => Promise<string>): DeviceApi {
  async function call(method: string, path: string, body?: object): Promise<Response> {
    const headers = {
      authorization: `Bearer ${await credential()}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    return request(path, { method, headers, body: body && JSON.stringify(body) });
  }
  const read = async (path: string): Promise<unknown> => (await call('GET', path)).json();

  return {
    register: (body) => call('POST', '/devices', body),
    putPlace: (id, body) => call('PUT', `/places/${id}`, body),
    deletePlace: (id) => call('DELETE', `/places/${id}`),
    reportPosition: (point) => call('POST', '/position', point),
    alerts: async () => alertsReplySchema.parse(await read('/alerts')).alerts,
    alert: async (id) => alertDetailSchema.parse(await read(`/alerts/${encodeURIComponent(id)}`)),
  };
}
