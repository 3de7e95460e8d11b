import { gzipSync, inflateSync } from 'node:zlib';

import type { RadarFrame } from '@storm-alert/domain';

import { renderRain } from './renderRain.ts';
import { renderTile, type TileAddress } from './renderTile.ts';
import { traceContours } from './traceContours.ts';

export type Subject =
  | { part: 'tile'; address: TileAddress }
  | { part: 'rain'; kind: RadarFrame['kind'] }
  | { part: 'contours' };

/** Draws from a stored, deflated field: a PNG or, for contours, gzipped JSON. */
export async function paint(packedField: Uint8Array, subject: Subject): Promise<Uint8Array> {
  const field = inflateSync(packedField);
  switch (subject.part) {
    case 'tile':
      return renderTile(field, subject.address);
    case 'rain':
      return renderRain(field, subject.kind);
    case 'contours':
      return gzipSync(JSON.stringify(traceContours(field)));
  }
}
