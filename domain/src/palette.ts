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
  4: '#7C0C6C',
};

export const RAIN_BANDS: readonly RadarBand[] = [
  { fromDbz: 10, colour: '#4FB0F2', opacity: 0.36 },
  { fromDbz: 20, colour: '#3D9BEA', opacity: 0.56 },
  { fromDbz: 28, colour: '#3888DC', opacity: 0.74 },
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

/** Grey over ground that the radar does not see, so that it never passes for dry. */
export const UNOBSERVED_SHADE = { colour: '#858585', opacity: 0.55 } as const;
