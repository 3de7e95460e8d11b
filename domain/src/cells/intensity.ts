export const INTENSITIES = [1, 2, 3, 4] as const;

/** 1 weak, 2 moderate, 3 strong, 4 very strong. */
export type Intensity = (typeof INTENSITIES)[number];

/** The measured peak from which a cell has each level. */
export const INTENSITY_DBZ: Readonly<Record<Intensity, number>> = { 1: 35, 2: 40, 3: 45, 4: 55 };

/** Undefined below the lowest level. */
export function intensityOf(dbz: number): Intensity | undefined {
  return INTENSITIES.findLast((level) => dbz >= INTENSITY_DBZ[level]);
}

/**
 * The whole dBZ to show beside a cell's level, always within that level's range. `maxDbz` is one
 * pixel, which can lie above the level; and a level falls a frame late.
 */
export function shownDbz(cell: { intensity: Intensity; maxDbz: number; coreDbz?: number }): number {
  const nextLevelDbz = INTENSITY_DBZ[(cell.intensity + 1) as Intensity] ?? Infinity;
  const measured = Math.floor(cell.coreDbz ?? cell.maxDbz);
  return Math.max(INTENSITY_DBZ[cell.intensity], Math.min(nextLevelDbz - 1, measured));
}

/** Level 1 is a shower, and no storm. */
export const STORM_LEVEL = 2;
export const HAIL_LEVEL = 4;
