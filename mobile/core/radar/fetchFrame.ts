import { cellsReplySchema, toIso, type StormCell } from '@storm-alert/domain';

import { request } from '../api/request.ts';
import type { FrameFiles } from './frameFiles.ts';
import { fileNameOf, type Frame } from './run.ts';

/** The checksum of IEND, with which every whole PNG file ends. */
const PNG_ENDING = [0xae, 0x42, 0x60, 0x82];

const cellsFileOf = (frame: Frame): string => `${frame.key}.json`;

export function filesOf(frames: readonly Frame[]): Set<string> {
  return new Set(frames.flatMap((frame) => [fileNameOf(frame.tileUrl), cellsFileOf(frame)]));
}

export async function fetchPicture(tileUrl: string, files: FrameFiles): Promise<{ uri: string }> {
  const name = fileNameOf(tileUrl);
  const kept = await files.uriOf(name);
  if (kept) return { uri: kept };
  const bytes = new Uint8Array(await (await request(tileUrl)).arrayBuffer());
  // A map draws nothing for a broken picture, which would pass for a clear sky.
  if (!PNG_ENDING.every((byte, i) => bytes[bytes.length - PNG_ENDING.length + i] === byte)) {
    throw new Error(`${tileUrl} is not a whole PNG file`);
  }
  await files.write(name, bytes);
  return { uri: (await files.uriOf(name))! };
}

export async function fetchCells(frame: Frame, files: FrameFiles): Promise<StormCell[]> {
  const kept = await files.readText(cellsFileOf(frame));
  const text = kept ?? (await (await request(`/cells?time=${toIso(frame.timeMs)}`)).text());
  const { cells } = cellsReplySchema.parse(JSON.parse(text));
  if (kept === null) await files.write(cellsFileOf(frame), text);
  return cells;
}
