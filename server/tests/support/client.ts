import { randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS, FRAME_TILE, toIso } from '@storm-alert/domain';

export const getJson = async (url) => (await fetch(url)).json();

/** The address of the tile that holds a whole frame. */
export const frameTileUrl = (template) =>
  template.replace(/\{([zxy])\}/g, (_, axis) => FRAME_TILE[axis]);

/** One install, as the app would call the server. `server.url` may change across restarts. */
export function clientOf(server, { id = randomUUID(), secret = randomUUID().repeat(2) } = {}) {
  async function call(method, path, body) {
    const headers = { authorization: `Bearer ${id}.${secret}`, 'content-type': 'application/json' };
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }
  const token = id.replaceAll('-', '');
  return {
    id,
    secret,
    token,
    call,
    register: (settings) =>
      call('POST', '/devices', {
        ...DEFAULT_SETTINGS,
        pushToken: token,
        platform: 'ios',
        timeZone: 'Europe/Rome',
        clientTime: toIso(Date.now()),
        ...settings,
      }),
    putPlace: ({ id: placeId = randomUUID(), ...place }) =>
      call('PUT', `/places/${placeId}`, {
        name: 'Home',
        radiusKm: 10,
        alertsOn: true,
        createdAt: toIso(0),
        updatedAt: toIso(0),
        ...place,
      }),
    alerts: async () => (await call('GET', '/alerts')).body.alerts,
  };
}

export async function deviceWith(server, places, settings) {
  const client = clientOf(server);
  const replies = [await client.register(settings)];
  for (const place of places) replies.push(await client.putPlace(place));
  const refused = replies.find(({ status }) => status !== 200);
  if (refused) throw new Error(JSON.stringify(refused));
  return { ...client, placeIds: replies.slice(1).map(({ body }) => body.id) };
}
