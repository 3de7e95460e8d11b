import {
  asOfLine,
  best,
  gapToCell,
  gapToGround,
  haversineKm,
  headingWords,
  HOURS_REACH_KM,
  isStorm,
  PHRASES,
  whereOf,
  type Course,
  type Reader,
  type Sky,
  type Words,
} from '@storm-alert/domain';
import { townName, TOWNS } from '@storm-alert/domain/towns';

import { strongestFirst, touchesCoverage } from '../radar/cells.ts';

/** Towns that people from elsewhere in the region have heard of. They are also the area's sample points. */
const LANDMARKS = TOWNS.slice(0, 300);
/** A town ten times as large may be this much further off and still be the one to name. */
const FAME_KM = 12;
const NEAR_KM = 4;

function headlineOf(course: Course, reader: Reader): string {
  const { area: say, name } = PHRASES[reader.language];
  const { intensity, centroidLat: lat, centroidLon: lon } = course.cell;
  const town = best(
    LANDMARKS,
    (landmark) => FAME_KM * Math.log10(landmark.population) - haversineKm(landmark, { lat, lon }),
  )!;
  const [storm, place] = [name[intensity], townName(town, reader.language)];
  const gap = gapToCell(course, town);
  return gap.km < NEAR_KM ? say.beside(storm, place) : say.near(storm, place, whereOf(gap, reader));
}

/** A storm whose motion is not yet known, and which could reach the area within the hour. */
const mayEnter = (course: Course): boolean =>
  !!course.cell.motionUnknown &&
  isStorm(course) &&
  LANDMARKS.some((town) => gapToCell(course, town).km <= HOURS_REACH_KM);

/** For someone with no place: the strongest cell that is in the coverage or may come into it. */
export function areaWords(sky: Sky, reader: Reader): Words {
  const { area: say, seen } = PHRASES[reader.language];
  const asOf = asOfLine(sky.observedMs, reader);
  const blind = LANDMARKS.some((town) => gapToGround(sky.unobserved, town, 0));
  const limit = blind ? [{ text: say.partlyUnobserved }] : [];
  const courses = sky.courses.filter(({ cell }) => touchesCoverage(cell));
  const storms = courses.filter(isStorm).length;
  if (storms === 0) courses.push(...sky.courses.filter(mayEnter));
  courses.sort((a, b) => strongestFirst(a.cell, b.cell));
  if (!courses[0]) {
    return blind
      ? { mood: 'unknown', headline: seen.none, lines: limit, asOf }
      : { mood: 'clear', headline: say.quiet, lines: [], asOf };
  }
  const { cell } = courses[0];
  return {
    mood: isStorm(courses[0]) ? 'watch' : 'shower',
    headline: headlineOf(courses[0], reader),
    lines: [
      { text: headingWords(cell, reader.language) },
      ...(storms > 1 && !blind ? [{ text: say.strongestOf(storms) }] : limit),
    ],
    level: cell.intensity,
    cellId: cell.id,
    asOf,
  };
}
