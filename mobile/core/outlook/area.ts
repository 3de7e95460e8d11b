import {
  asOfLine,
  best,
  gapToCell,
  gapToGround,
  haversineKm,
  headingWords,
  PHRASES,
  STORM_LEVEL,
  whereOf,
  type Course,
  type Gap,
  type Reader,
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
}

/** The region's sky, for someone with no place. */
export interface Area {
  /** Of the cells in the coverage or heading into it. */
  strongest: Whereabouts | null;
  storms: number;
  observedMs: number;
  partlyUnobserved: boolean;
}

function whereaboutsOf(course: Course): Whereabouts {
  const { cell } = course;
  const centre = { lat: cell.centroidLat, lon: cell.centroidLon };
  const town = best(
    LANDMARKS,
    (landmark) => FAME_KM * Math.log10(landmark.population) - haversineKm(landmark, centre),
  )!;
  return { cell, town, gap: gapToCell(course, town) };
}

export function areaOf(sky: Sky): Area {
  const courses = sky.courses
    .filter(({ cell }) => touchesCoverage(cell))
    .sort((a, b) => strongestFirst(a.cell, b.cell));
  return {
    strongest: courses[0] ? whereaboutsOf(courses[0]) : null,
    storms: courses.filter(({ cell }) => cell.intensity >= STORM_LEVEL).length,
    observedMs: sky.observedMs,
    partlyUnobserved: LANDMARKS.some((town) => gapToGround(sky.unobserved, town, 0)),
  };
}

/** Where the strongest cell is, and where it is going. */
export function areaWords(area: Area, reader: Reader): Words {
  const { strongest, storms, partlyUnobserved } = area;
  const { language } = reader;
  const { area: say, name, seen } = PHRASES[language];
  const asOf = asOfLine(area.observedMs, reader);
  const limit = partlyUnobserved ? [{ text: say.partlyUnobserved }] : [];
  if (!strongest) {
    return partlyUnobserved
      ? { mood: 'unknown', headline: seen.none, lines: limit, asOf }
      : { mood: 'clear', headline: say.quiet, lines: [], asOf };
  }
  const { cell, town, gap } = strongest;
  const [storm, place] = [name[cell.intensity], townName(town, language)];
  return {
    mood: storms > 0 ? 'watch' : 'shower',
    headline:
      gap.km < NEAR_KM ? say.beside(storm, place) : say.near(storm, place, whereOf(gap, reader)),
    lines: [
      { text: headingWords(cell, 'present', language) },
      ...(storms > 1 ? [{ text: say.strongestOf(storms) }] : limit),
    ],
    level: cell.intensity,
    cellId: cell.id,
    asOf,
  };
}
