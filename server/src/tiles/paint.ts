import { gzipSync, unzipSync } from 'node:zlib';

import type { RadarFrame } from '@storm-alert/domain';

import { renderRain } from './renderRain.ts';
import { renderTile, type TileAddress } from './renderTile.ts';
import { traceContours } from './traceContours.ts';
import { traceZones } from './traceZones.ts';

export type Subject =
  | { part: 'tile'; address: TileAddress }
  | { part: 'rain'; kind: RadarFrame['kind'] }
  | { part: 'contours' }
  | { part: 'zones' };

/** Draws a PNG or gzipped JSON from a stored part: the chance's planes for zones, or else a field. */
export async function paint(stored: Uint8Array, subject: Subject): Promise<Uint8Array> {
  const bytes = unzipSync(stored);
  switch (subject.part) {
    case 'tile':
      return renderTile(bytes, subject.address);
    case 'rain':
      return renderRain(bytes, subject.kind);
    case 'contours':
      return gzipSync(JSON.stringify(traceContours(bytes)));
    case 'zones':
      return gzipSync(JSON.stringify(traceZones(bytes)));
  }
}
