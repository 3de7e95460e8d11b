/** The one XYZ tile that holds a whole radar frame, and its side in pixels. */
export const FRAME_TILE = { z: 5, x: 16, y: 11, sizePx: 1024 } as const;

/** Web Mercator, with the world from 0 to 1 on each axis and y running south. */
export const mercator = {
  x: (lon: number): number => lon / 360 + 0.5,
  y: (lat: number): number => 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  lon: (x: number): number => (x - 0.5) * 360,
  lat: (y: number): number => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
};
