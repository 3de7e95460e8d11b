import { z } from 'zod';

import { INTENSITIES } from '../cells/intensity.ts';
import { TRACK_MINUTES } from '../time/time.ts';

export const instantSchema = z.iso.datetime({ offset: true });

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** West, south, east, north, in degrees. */
const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bounds = z.infer<typeof boundsSchema>;

/** A GeoJSON polygon: closed rings of [lon, lat]. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type Polygon = z.infer<typeof polygonSchema>;

const radarFrameSchema = z.object({
  time: instantSchema,
  kind: z.enum(['observed', 'forecast']),
  tileUrlTemplate: z.string(),
  bounds: boundsSchema,
  cellsUrl: z.string().optional().describe('An observed frame’s cells'),
  smooth: z
    .object({ rainUrl: z.string(), contoursUrl: z.string() })
    .describe('What the app draws: a PNG of its rain over `bounds`, and its contours'),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

export const stormCellSchema = z.object({
  id: z.string(),
  frameTime: instantSchema,
  centroidLat: z.number(),
  centroidLon: z.number(),
  polygon: polygonSchema,
  intensity: z.literal(INTENSITIES),
  maxDbz: z.number().describe('Its single highest pixel'),
  coreDbz: z.number().optional().describe('What 2.5 km² of it reach, which sets its level'),
  trend: z.enum(['new', 'growing', 'steady', 'weakening']),
  directionDeg: z.number().describe('Where the cell is heading, clockwise from north'),
  speedKmh: z.number().describe('0 for a cell that stands still'),
  motionUnknown: z
    .literal(true)
    .optional()
    .describe('Nothing shows yet how it moves. Its speed is then 0, and its track stays in place'),
  track: z
    .array(z.object({ minutes: z.literal(TRACK_MINUTES), lat: z.number(), lon: z.number() }))
    .describe('The centroid, in minutes after the observation that the cell comes from'),
});
export type StormCell = z.infer<typeof stormCellSchema>;

const stationTempSchema = z.object({
  stationId: z.string(),
  name: z.string(),
  ...pointSchema.shape,
  tempC: z.number(),
  observedAt: instantSchema,
});
export type StationTemp = z.infer<typeof stationTempSchema>;

const creditSchema = z.object({ name: z.string(), licence: z.string(), url: z.string() });
export type Credit = z.infer<typeof creditSchema>;

export const feedModeSchema = z.enum(['live', 'replay', 'stand-in']);
export type FeedMode = z.infer<typeof feedModeSchema>;

export const framesReplySchema = z.object({
  serverTime: instantSchema,
  nextExpectedAt: instantSchema,
  mode: feedModeSchema,
  credits: z.array(creditSchema),
  frames: z.array(radarFrameSchema),
  unobserved: z
    .array(polygonSchema)
    .describe('Coarse outlines of the ground that the latest observation does not see'),
  chanceUrl: z
    .string()
    .optional()
    .describe('The planes of chance for the hour after the latest observation'),
  zonesUrl: z.string().optional().describe('Their zones of 20, 40 and 60%, as GeoJSON'),
});
export type FramesReply = z.infer<typeof framesReplySchema>;

export const cellsReplySchema = z.object({ cells: z.array(stormCellSchema) });
export const stationsReplySchema = z.object({ stations: z.array(stationTempSchema) });
