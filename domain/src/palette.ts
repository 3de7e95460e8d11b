import { INTENSITIES, INTENSITY_DBZ, type Intensity } from './intensity.ts';

export interface RadarBand {
  fromDbz: number;
  colour: string;
  opacity: number;
}

/** Each level is darker than the last, so the order survives every kind of colour blindness. */
export const INTENSITY_COLOUR: Readonly<Record<Intensity, string>> = {
  1: '#F7E463',
  2: '#F59B23',
  3: '#D92B2B',
  4: '#6A1B9A',
};

export const RAIN_BANDS: readonly RadarBand[] = [
  { fromDbz: 10, colour: '#7DB9E3', opacity: 0.4 },
  { fromDbz: 20, colour: '#5BA0D8', opacity: 0.6 },
  { fromDbz: 28, colour: '#3F83C4', opacity: 0.75 },
];

/** Weakest first. Echo under the first band is drawn as dry. */
export const RADAR_BANDS: readonly RadarBand[] = [
  ...RAIN_BANDS,
  ...INTENSITIES.map((level) => ({
    fromDbz: INTENSITY_DBZ[level],
    colour: INTENSITY_COLOUR[level],
    opacity: 1,
  })),
];

/** A grey veil over ground that the radar does not see, so that it never passes for dry. */
export const UNOBSERVED_VEIL = { colour: '#7C828C', opacity: 0.5 } as const;
