import {
  COVERAGE_BOUNDS,
  HOUR_MS,
  isInCoverage,
  isReadingCurrent,
  offsetByKm,
  type Bounds,
  type StationTemp,
} from '@storm-alert/domain';

export interface StationSource {
  name: string;
  /** Every temperature in the box since the time, in any order. */
  read(box: Bounds, sinceMs: number, nowMs: number): Promise<StationTemp[]>;
}

const NEAR_KM = 15;
const MARGIN_DEG = 0.2;
/** Just past the records of the region's summits and plains. */
const PLAUSIBLE_C = { least: -42, most: 48 };

const [WEST, SOUTH, EAST, NORTH] = COVERAGE_BOUNDS;
const BOX = [WEST - MARGIN_DEG, SOUTH - MARGIN_DEG, EAST + MARGIN_DEG, NORTH + MARGIN_DEG].map(
  (degrees) => +degrees.toFixed(2),
) as Bounds;

function isNearCoverage(station: StationTemp): boolean {
  const steps = [0, -NEAR_KM, NEAR_KM];
  return steps.some((east) =>
    steps.some((north) => isInCoverage(offsetByKm(station, east, north))),
  );
}

/** Each nearby station's newest plausible reading. */
export async function currentReadings(
  source: StationSource,
  nowMs: number,
): Promise<StationTemp[]> {
  const newest = new Map<string, StationTemp>();
  for (const reading of await source.read(BOX, nowMs - 2 * HOUR_MS, nowMs)) {
    const { stationId, tempC, observedAt } = reading;
    if (
      tempC < PLAUSIBLE_C.least ||
      tempC > PLAUSIBLE_C.most ||
      !isReadingCurrent(Date.parse(observedAt), nowMs)
    )
      continue;
    if (observedAt > (newest.get(stationId)?.observedAt ?? ''))
      newest.set(stationId, { ...reading, tempC: Math.round(tempC * 10) / 10 });
  }
  return [...newest.values()].filter(isNearCoverage);
}
