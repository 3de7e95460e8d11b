import type { AlertIntensity } from '../api/subscription.ts';
import { STORM_LEVEL, type Intensity } from '../cells/intensity.ts';
import { shownPercent } from '../outlook/outlook.ts';
import type { Outlook, UnobservedAir } from '../outlook/schema.ts';
import { freshnessOf } from '../time/freshness.ts';
import { HOUR_MS, MINUTE_MS } from '../time/time.ts';
import { clockTime } from './clock.ts';
import { clockAhead, etaOf, percentOf, PHRASES, whereOf, type Reader } from './reader.ts';

interface Line {
  text: string;
  /** On the line that says how bad it is. */
  level?: Intensity;
}

export interface Words {
  /** Only `clear` is an all-clear. `watch` is a chance of storms with none on a track. */
  mood: 'threat' | 'watch' | 'shower' | 'clear' | 'unknown';
  /** What the radar shows. */
  headline: string;
  /** The forecast, then how bad it is. */
  lines: Line[];
  /** The level that the headline names, if it names one. */
  level?: Intensity;
  /** The cell to show for these words. */
  cellId?: string;
  /** The forecast in a few characters, for a pin. */
  brief?: string;
  /** When the headline's storm is due inside the radius. */
  eta?: string;
  advice?: string;
  /** The radar's time, once it is stale. */
  asOf?: string;
}

const MOODS: Record<Outlook['state'], Words['mood']> = {
  overhead: 'threat',
  edge: 'threat',
  near: 'threat',
  untracked: 'watch',
  shower: 'shower',
  possible: 'watch',
  limited: 'unknown',
  clear: 'clear',
};

/** Lightning strikes this far from a storm. */
const CLOSE_KM = 10;
/** It is also time to shelter when a storm is this likely, this soon. */
const SHELTER = { percent: 40, withinMs: 15 * MINUTE_MS };

function headlineOf({ state, level, storm, blind }: Outlook, reader: Reader): string {
  const { name, seen, motion } = PHRASES[reader.language];
  if (state === 'overhead' || state === 'shower') return seen.overhead(name[level!]);
  if (state === 'edge') return seen.edge(name[level!].toLowerCase());
  if (storm) {
    if (storm.km === 0) return seen.veryClose(name[level!]);
    const lies = `${name[level!]} ${whereOf(storm, reader)}`;
    return storm.motion === 'unknown' ? lies : `${lies}, ${motion[storm.motion]}`;
  }
  if (state === 'limited') return blind ? seen.limited : seen.none;
  return state === 'clear' ? seen.clear : seen.possible;
}

function blindLine({ side }: UnobservedAir, { language }: Reader): string {
  const { blindSide, blindHere } = PHRASES[language].limit;
  return side ? blindSide(side) : blindHere;
}

/** Once the start has come, a close storm is due "any minute", and one that is leaving has no start. */
function startOf({ fromMs, storm }: Outlook, reader: Reader): string | undefined {
  const { from, fromNow, anyMinute } = PHRASES[reader.language].forecast;
  if (!fromMs) return undefined;
  const clock = clockAhead(fromMs, reader);
  if (clock) return from(clock);
  if (storm?.motion === 'leaving') return undefined;
  return storm && storm.km <= CLOSE_KM ? anyMinute : fromNow;
}

function forecastLine(outlook: Outlook, reader: Reader): string {
  const { state, chance, fromMs, easeMs, storm, blind } = outlook;
  const { forecast, limit } = PHRASES[reader.language];
  const horizonMs = outlook.observedMs + HOUR_MS;
  if (storm?.motion === 'unknown')
    return fromMs
      ? forecast.here(percentOf(chance!, reader), limit.motion.toLowerCase())
      : limit.motion;
  if (chance === null) return limit.noForecast;
  if (state === 'clear')
    return forecast.noneUntil(clockTime(blind?.fromMs ?? horizonMs, reader.timeZone));
  if (blind) return blindLine(blind, reader);
  if (!easeMs) return forecast.here(percentOf(chance, reader), startOf(outlook, reader));
  return easeMs > horizonMs
    ? forecast.lasts(clockTime(horizonMs, reader.timeZone))
    : forecast.eases(clockAhead(easeMs, reader));
}

/** How bad the storms about are or, with none, what the radar leaves open. */
function lastLine(outlook: Outlook, reader: Reader): string | undefined {
  const { state, level, worst, blind } = outlook;
  const { hazards, worse, limit } = PHRASES[reader.language];
  if (worst) return worst > level! ? worse[worst as 3 | 4] : hazards[worst];
  if (state === 'limited') return limit.notRuledOut;
  return state === 'clear' && blind ? blindLine(blind, reader) : undefined;
}

function etaLine(
  { state, storm, nearestKm, radiusKm }: Outlook,
  reader: Reader,
): string | undefined {
  if (state !== 'near') return undefined;
  const inside = storm!.km <= radiusKm;
  return !inside && nearestKm! <= radiusKm
    ? PHRASES[reader.language].eta.another(radiusKm)
    : etaOf(storm!.contactMs!, inside, radiusKm, reader);
}

function briefOf(outlook: Outlook, reader: Reader): string | undefined {
  const { state, chance, fromMs, storm, worst, blind } = outlook;
  const { forecast, seen, percent } = PHRASES[reader.language];
  if (state === 'overhead') return seen.overheadBrief;
  if (chance === null || blind || storm?.motion === 'unknown' || !(fromMs || worst))
    return undefined;
  const shown = shownPercent(chance);
  if (shown === 0) return `<${percent(10)}`;
  const clock = fromMs && clockAhead(fromMs, reader);
  return clock ? `${percent(shown)} ${forecast.from(clock)}` : percent(shown);
}

function adviceOf(outlook: Outlook, reader: Reader): string | undefined {
  const { state, storm, worst, chance, fromMs = Infinity, nearestKm = Infinity } = outlook;
  const { shelter, beReady } = PHRASES[reader.language];
  const close = state === 'overhead' || nearestKm <= CLOSE_KM;
  const due =
    shownPercent(chance ?? 0) >= SHELTER.percent && fromMs <= reader.nowMs + SHELTER.withinMs;
  if (close || due) return shelter[(worst ?? STORM_LEVEL) as AlertIntensity];
  return storm || outlook.fromMs ? beReady : undefined;
}

/** The radar's time, which all words give once it is stale, and why no newer radar has come. */
export function asOfLine(observedMs: number, reader: Reader): string | undefined {
  if (freshnessOf(observedMs, reader.nowMs) === 'fresh') return undefined;
  const { asOf, cutOff } = PHRASES[reader.language].limit;
  const time = asOf(clockTime(observedMs, reader.timeZone));
  return reader.cutOff ? `${time} · ${cutOff}` : time;
}

/** The one wording of an outlook: for the Map's panel, Places, the alert page and a push. */
export function outlookWords(outlook: Outlook, reader: Reader): Words {
  const { state, storm } = outlook;
  const lines: Line[] = [{ text: forecastLine(outlook, reader) }];
  const last = lastLine(outlook, reader);
  if (last) lines.push({ text: last, level: outlook.worst });
  return {
    mood: MOODS[state],
    headline: headlineOf(outlook, reader),
    lines,
    level: outlook.level,
    cellId: storm?.cellId,
    brief: briefOf(outlook, reader),
    eta: etaLine(outlook, reader),
    advice: adviceOf(outlook, reader),
    asOf: asOfLine(outlook.observedMs, reader),
  };
}
