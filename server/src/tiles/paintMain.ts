// The painting thread.
import { gzipSync, unzipSync } from 'node:zlib';

import { answerCalls } from '../entries.ts';
import type { Painter, PaintJob } from './paintCache.ts';
import { renderRain } from './renderRain.ts';
import { renderTile } from './renderTile.ts';
import { traceContours } from './traceContours.ts';
import { traceZones } from './traceZones.ts';

async function paint(stored: Uint8Array, subject: PaintJob): Promise<Uint8Array> {
  const bytes = unzipSync(stored);
  if (subject.part === 'tile') return renderTile(bytes, subject.address);
  if (subject.part === 'rain') return renderRain(bytes, subject.kind);
  const trace = subject.part === 'zones' ? traceZones : traceContours;
  return gzipSync(JSON.stringify(trace(bytes)));
}

answerCalls({ paint } satisfies Painter);
