import {
  best,
  gapToGround,
  haversineKm,
  headingWords,
  passageOf,
  PHRASES,
  spanWithin,
  STORM_LEVEL,
  whenOf,
  whereOf,
  type Gap,
  type Reader,
  type RoundTrip,
  type Sky,
  type StormCell,
  type Words,
} from '@storm-alert/domain';
import { townName, TOWNS, type Town } from '@storm-alert/domain/towns';

import { strongestFirst, touchesCoverage } from '../radar/cells.ts';

/** Towns that people from elsewhere in the region have heard of. They also stand for the area. */
const LANDMARKS = TOWNS.slice(0, 300);
/** A town ten times as large may be this much further off and still be the one to name. */
const FAME_KM = 12;
const NEAR_KM = 4;

interface Whereabouts {
  cell: StormCell;
  town: Town;
  gap: Gap;
  /** The largest town that it will come over. */
  next: { town: Town; fromMs: number } | undefined;
}

/** The region's sky, for someone with no place. */
export interface Area {
  /** Of the cells in the coverage or heading into it. */
  strongest: Whereabouts | null;
  storms: number;
  partlyUnobserved: boolean;
}

function whereaboutsOf(sky: Sky, trip: RoundTrip): Whereabouts {
  const { cell } = trip.ahead;
  const centre = { lat: cell.centroidLat, lon: cell.centroidLon };
  const town = best(
    LANDMARKS,
    (landmark) => FAME_KM * Math.log10(landmark.population) - haversineKm(landmark, centre),
  )!;
  const ahead = LANDMARKS.flatMap((other) => {
    const span = spanWithin(sky, trip, other, 0);
    return span && span.fromMs > sky.observedMs ? [{ town: other, fromMs: span.fromMs }] : [];
  });
  return { cell, town, gap: passageOf(sky, trip, { ...town, radiusKm: 0 }).gap, next: ahead[0] };
}

export function areaOf(sky: Sky): Area {
  const trips = sky.trips
    .filter(({ ahead }) => touchesCoverage(ahead.cell))
    .sort((a, b) => strongestFirst(a.ahead.cell, b.ahead.cell));
  return {
    strongest: trips[0] ? whereaboutsOf(sky, trips[0]) : null,
    storms: trips.filter(({ ahead }) => ahead.cell.intensity >= STORM_LEVEL).length,
    partlyUnobserved: LANDMARKS.some((town) => gapToGround(sky.unobserved, town, 0)),
  };
}

/** Where the strongest cell is, and where it is going. */
export function areaWords({ strongest, storms, partlyUnobserved }: Area, reader: Reader): Words {
  const { language } = reader;
  const { area: say, name } = PHRASES[language];
  const limit = partlyUnobserved ? [{ text: say.partlyUnobserved }] : [];
  if (!strongest) {
    return partlyUnobserved
      ? { mood: 'unknown', headline: say.noneSeen, lines: limit }
      : { mood: 'clear', headline: say.quiet, lines: [] };
  }
  const { cell, town, gap, next } = strongest;
  const [storm, place] = [name[cell.intensity], townName(town, language)];
  const lines = [
    headingWords(cell, 'present', language),
    ...(next ? [say.towards(townName(next.town, language), whenOf(next.fromMs, reader))] : []),
    ...(storms > 1 ? [say.strongestOf(storms)] : []),
  ];
  return {
    mood: storms > 0 ? 'watch' : 'shower',
    headline:
      gap.km === 0
        ? say.over(storm, place)
        : gap.km < NEAR_KM
          ? say.beside(storm, place)
          : say.near(storm, place, whereOf(gap, reader)),
    lines: [...lines.map((text) => ({ text })), ...limit],
    level: cell.intensity,
    cellId: cell.id,
  };
}
