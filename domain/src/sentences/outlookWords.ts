import type { Intensity } from '../intensity.ts';
import { STORM_LEVEL, type Outlook } from '../outlook/outlook.ts';
import { mayHit, type Passage } from '../outlook/passage.ts';
import { asideOf, goingOf, headlineOf, positionOf, wayOf } from './passageWords.ts';
import {
  endClock,
  endOf,
  isLikely,
  lineOf,
  minutesLeft,
  percentOf,
  PHRASES,
  type Reader,
} from './reader.ts';

export interface Line {
  text: string;
  /** Of the cell that the line is about, if that is not the headline's. */
  level?: Intensity;
}

export interface Words {
  /** Only `clear` is an all-clear. `watch` is a notable chance with no storm on a track. */
  mood: 'threat' | 'watch' | 'shower' | 'clear' | 'unknown';
  headline: string;
  /** Most important first: a small surface shows the first two. */
  lines: Line[];
  /** The level that the headline names, if it names one. */
  level?: Intensity;
  /** The cell to show for these words. */
  cellId?: string;
}

const NEARBY_KM = 30;

const textLines = (...texts: (string | null)[]): Line[] =>
  texts.flatMap((text) => (text ? [{ text }] : []));

function asideLine(storm: string, passage: Passage, outlook: Outlook, reader: Reader): Line {
  return { text: asideOf(storm, passage, outlook, reader), level: passage.cell.intensity };
}

/** The chance of any storm, then that of a strong one. Where the two round alike, only the second. */
function riskLines({ risks, radiusKm, sky }: Outlook, reader: Reader): Line[] {
  const say = PHRASES[reader.language];
  const percents = risks.map(({ value }) => percentOf(value, reader));
  const from = percents[0] === percents[1] ? 1 : 0;
  const clock = risks.length > 0 ? endClock(sky.horizonMs, reader) : '';
  return risks.slice(from).map(({ level }, index) => ({
    text:
      index === 0
        ? say.risk(percents[from]!, level > STORM_LEVEL, radiusKm, clock)
        : say.strongRisk(percents[1]!),
  }));
}

/** How bad it is, and until when. */
function spellLine(lead: Passage, outlook: Outlook, reader: Reader): string {
  const say = PHRASES[reader.language];
  const hazards = say.hazards[lead.cell.intensity];
  if (lead.approach === 'overOrNear') return lineOf(say.overOrNear, hazards.toLowerCase());
  const { spellEndMs, sky } = outlook;
  if (spellEndMs === null || spellEndMs === lead.overPlace?.untilMs)
    return lineOf(hazards, goingOf(lead, outlook, reader));
  const ending = { ...say.spellEnds, now: say.clears.now };
  return lineOf(hazards, endOf(ending, spellEndMs, sky.horizonMs, reader));
}

function threatWords(lead: Passage, outlook: Outlook, reader: Reader): Words {
  const { name, another, anyRisk, strongOrWorse } = PHRASES[reader.language];
  const level = lead.cell.intensity;
  const alike = outlook.others.every(({ cell }) => cell.intensity === level);
  const others = outlook.others.map((other) =>
    asideLine(alike ? another : name[other.cell.intensity], other, outlook, reader),
  );
  const [first, ...own] = textLines(wayOf(lead, outlook, reader), spellLine(lead, outlook, reader));
  const risk = riskLines(outlook, reader);
  const { shower, weaker } = outlook;
  const { chance } = lead;
  const orWorse =
    chance && chance.level < level
      ? lineOf(strongOrWorse(percentOf(chance.value, reader), chance.radiusKm))
      : null;
  return {
    mood: 'threat',
    headline: headlineOf(name[level], lead, reader),
    lines: [
      ...others.filter((line) => line.level! > level),
      first!,
      ...others.filter((line) => line.level! <= level),
      ...textLines(orWorse, weaker && anyRisk(percentOf(weaker.value, reader))),
      ...(outlook.risks.some(({ value }) => isLikely(value))
        ? [...risk, ...own]
        : [...own, ...risk]),
      ...(shower?.approach === 'overhead' && lead.approach !== 'overhead'
        ? [asideLine(name[1], shower, outlook, reader)]
        : []),
    ],
    level,
    cellId: lead.cell.id,
  };
}

/** With no storm on a track. Under a shower's headline, the lines have to say "storm" themselves. */
function calmWords(outlook: Outlook, reader: Reader, underShower: boolean): Words {
  const say = PHRASES[reader.language];
  const { source, unobservedAir, radiusKm, sky } = outlook;
  const unobservedNow =
    unobservedAir &&
    (unobservedAir.side === null || minutesLeft(unobservedAir.fromMs, reader.nowMs) === 0);
  const why = unobservedNow && unobservedAir.side ? say.unobservedSide(unobservedAir.side) : null;
  if (source) {
    const { intensity } = source.cell;
    const [risk, ...strongRisk] = riskLines(outlook, reader);
    const origin = { text: positionOf(say.name[intensity], source, reader), level: intensity };
    const forming = isLikely(outlook.risks[0]!.value) ? say.stormsLikely : say.stormsPossible;
    const nearby = intensity >= STORM_LEVEL && source.gap.km <= NEARBY_KM;
    return {
      mood: 'watch',
      headline: nearby ? say.stormsNearby : forming,
      lines: [
        risk!,
        ...textLines(unobservedNow ? (why ?? say.unobservedPlace) : null),
        ...strongRisk,
        ...(source.approach === 'overhead' ? [] : [origin]),
      ],
      cellId: source.cell.id,
    };
  }
  if (unobservedNow) {
    return {
      mood: 'unknown',
      headline: why ? say.noneSeen : say.unobservedPlace,
      lines: textLines(why ?? (underShower ? say.unobservedPlace : null), say.notRuledOut),
    };
  }
  const until = underShower ? say.noStormUntil : say.noneUntil;
  return {
    mood: 'clear',
    headline: say.clear,
    lines: textLines(
      until(radiusKm, endClock(unobservedAir?.fromMs ?? sky.horizonMs, reader)),
      unobservedAir && say.thenUnobserved(unobservedAir.side!),
    ),
  };
}

/** The one wording of an outlook. */
export function outlookWords(outlook: Outlook, reader: Reader): Words {
  const { lead, shower } = outlook;
  if (lead) return threatWords(lead, outlook, reader);

  const { name, hazards } = PHRASES[reader.language];
  const wet = shower?.approach === 'overhead' ? shower : null;
  const words = calmWords(outlook, reader, wet !== null);
  if (wet) {
    return {
      mood: words.mood === 'clear' ? 'shower' : words.mood,
      headline: headlineOf(name[1], wet, reader),
      lines: [...words.lines, { text: lineOf(hazards[1], goingOf(wet, outlook, reader)) }],
      level: 1,
      cellId: wet.cell.id,
    };
  }
  if (
    shower &&
    shower.cell !== outlook.source?.cell &&
    ((shower.inside && !outlook.source) || mayHit(shower))
  )
    words.lines.push(asideLine(name[1], shower, outlook, reader));
  return words;
}
