import {
  cellsReplySchema,
  contoursSchema,
  readChance,
  zonesSchema,
  type StormCell,
  type Zones,
} from '@storm-alert/domain';
import type { ZodType } from 'zod';

import type { FrameFiles } from './frameFiles.ts';
import { fileNameOf, type Frame, type FramePicture, type LocalRun } from './run.ts';

/** The checksum of IEND, with which every whole PNG file ends. */
const PNG_ENDING = [0xae, 0x42, 0x60, 0x82];

/** The files are only a copy: what cannot be read is downloaded, and shows whether or not it is kept. */
export interface FrameSource {
  files: FrameFiles;
  download: (address: string) => Promise<Response>;
}

const absent = (): null => null;
/** A change to any file's name would lose the loops that phones have kept. */
const cellsFileOf = ({ key, listed }: Frame): string =>
  `${key}-${fileNameOf(listed.cellsUrl!).slice(-16)}.json`;

export function filesOfFrame(frame: Frame): string[] {
  const picture = Object.values(frame.listed.smooth).map(fileNameOf);
  return frame.kind === 'observed' ? [...picture, cellsFileOf(frame)] : picture;
}

export function filesOf({ frames, listing: { chanceUrl, zonesUrl } }: LocalRun): string[] {
  const ofChance = [chanceUrl, zonesUrl].flatMap((url) => (url ? fileNameOf(url) : []));
  return [...frames.flatMap(filesOfFrame), ...ofChance];
}

/** A map draws nothing for a broken picture, which would pass for a clear sky. */
const isWholePng = (bytes: Uint8Array): boolean =>
  PNG_ENDING.every((byte, i) => bytes[bytes.length - PNG_ENDING.length + i] === byte);

async function downloadBytes(
  address: string,
  isWhole: (bytes: Uint8Array) => unknown,
  { files, download }: FrameSource,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await (await download(address)).arrayBuffer());
  if (!isWhole(bytes)) throw new Error(`${address} is not a whole file`);
  await files.write(fileNameOf(address), bytes).catch(absent);
  return bytes;
}

async function fetchPng(address: string, source: FrameSource): Promise<string | null> {
  const uri = (): Promise<string | null> => source.files.uriOf(fileNameOf(address)).catch(absent);
  return (await uri()) ?? downloadBytes(address, isWholePng, source).then(uri);
}

async function fetchJson<T>(
  address: string,
  name: string,
  schema: ZodType<T>,
  { files, download }: FrameSource,
): Promise<T> {
  const parse = (text: string): T => schema.parse(JSON.parse(text));
  const kept = await files
    .readText(name)
    .then((text) => (text === null ? null : parse(text)))
    .catch(absent);
  if (kept) return kept;
  const text = await (await download(address)).text();
  const value = parse(text);
  await files.write(name, text).catch(absent);
  return value;
}

/** Both parts or neither: rain without its contours would hide the storms. */
export async function fetchPicture({ listed }: Frame, source: FrameSource): Promise<FramePicture> {
  const { rainUrl, contoursUrl } = listed.smooth;
  const [uri, contours] = await Promise.all([
    fetchPng(rainUrl, source),
    fetchJson(contoursUrl, fileNameOf(contoursUrl), contoursSchema, source),
  ]);
  return { uri, contours };
}

export async function fetchCells(frame: Frame, source: FrameSource): Promise<StormCell[]> {
  const address = frame.listed.cellsUrl!;
  return (await fetchJson(address, cellsFileOf(frame), cellsReplySchema, source)).cells;
}

export async function fetchChance(address: string, source: FrameSource): Promise<Uint8Array> {
  const kept = await source.files.readBytes(fileNameOf(address)).catch(absent);
  return kept && readChance(kept) ? kept : downloadBytes(address, readChance, source);
}

export function fetchZones(address: string, source: FrameSource): Promise<Zones> {
  return fetchJson(address, fileNameOf(address), zonesSchema, source);
}
