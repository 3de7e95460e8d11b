import { z } from 'zod';

import { request } from '../../api/request.ts';

export const MAPBOX_STYLE = { light: 'mapbox/light-v11', dark: 'mapbox/dark-v11' } as const;
export const MAPBOX_GLYPHS = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';
export const MAPBOX_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const styleSchema = z.object({ layers: z.array(z.object({ id: z.string(), type: z.string() })) });

/**
 * The layer that the weather goes under: the first border or, failing that, the first label. It is
 * read from the style itself, because on Android a layer placed below a missing id never appears.
 */
export async function fetchWeatherBelow(style: string, token: string): Promise<string> {
  const reply = await request(
    `https://api.mapbox.com/styles/v1/${style}?access_token=${encodeURIComponent(token)}`,
  );
  const { layers } = styleSchema.parse(await reply.json());
  const layer =
    layers.find(({ id }) => id.startsWith('admin-')) ??
    layers.find(({ type }) => type === 'symbol');
  if (!layer) throw new Error(`${style} has no border or label layer`);
  return layer.id;
}
