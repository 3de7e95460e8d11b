import type { Intensity } from '../cells/intensity.ts';

export interface Shade {
  colour: string;
  opacity: number;
}

export interface RadarBand extends Shade {
  fromDbz: number;
}

/** Each level is darker than the last, so the order survives every kind of colour blindness. */
export const INTENSITY_COLOUR: Readonly<Record<Intensity, string>> = {
  1: '#F7E463',
  2: '#F59B23',
  3: '#D92B2B',
  4: '#7C0C6C',
};

/** On dark ground the light order would make the worst storm the faintest, so it is the brightest. */
export const INTENSITY_COLOUR_ON_DARK: Readonly<Record<Intensity, string>> = {
  1: '#DACB62',
  2: '#E5841A',
  3: '#DE2A3A',
  4: '#FFC2FA',
};

/** The rain of a complete tile, weakest first. Echo under the first band is drawn as dry. */
export const RAIN_BANDS: readonly RadarBand[] = [
  { fromDbz: 10, colour: '#4FB0F2', opacity: 0.36 },
  { fromDbz: 20, colour: '#3D9BEA', opacity: 0.56 },
  { fromDbz: 28, colour: '#3888DC', opacity: 0.74 },
];

/** The rain of the Map, in steps too fine to see. It fades in, so that its edge has no corners. */
export const RAIN_RAMP: readonly RadarBand[] = [
  { fromDbz: 5, colour: '#62BAF4', opacity: 0.05 },
  { fromDbz: 7, colour: '#5FB8F4', opacity: 0.11 },
  { fromDbz: 9, colour: '#5BB5F3', opacity: 0.18 },
  { fromDbz: 11, colour: '#57B1F2', opacity: 0.25 },
  { fromDbz: 13, colour: '#53ADF1', opacity: 0.31 },
  { fromDbz: 15, colour: '#4FA9F0', opacity: 0.36 },
  { fromDbz: 17, colour: '#4BA5EE', opacity: 0.41 },
  { fromDbz: 19, colour: '#47A0EC', opacity: 0.46 },
  { fromDbz: 21, colour: '#439BEA', opacity: 0.51 },
  { fromDbz: 23, colour: '#4096E7', opacity: 0.56 },
  { fromDbz: 25, colour: '#3D91E4', opacity: 0.61 },
  { fromDbz: 27, colour: '#3A8BE1', opacity: 0.66 },
  { fromDbz: 29, colour: '#3785DD', opacity: 0.71 },
  { fromDbz: 31, colour: '#347FD9', opacity: 0.76 },
  { fromDbz: 33, colour: '#3179D5', opacity: 0.8 },
];

/** Grey over ground that the radar does not see, so that it never passes for dry. */
export const UNOBSERVED_SHADE: Shade = { colour: '#858585', opacity: 0.55 };
