import { namesOf, type Town, TOWNS } from '@storm-alert/domain/towns';

const DEFAULT_LIMIT = 8;

/** St-Tropez, Ste-Maxime, S. Margherita. */
const ABBREVIATIONS: ReadonlyMap<string, string> = new Map([
  ['st', '(?:st|saint)'],
  ['ste', '(?:ste|sainte)'],
  ['s', '(?:s|san|sant[ao]?)'],
]);

/** The provinces that are not named for their largest town. */
const PROVINCE_NAMES: Readonly<Record<string, string>> = {
  IM: 'Imperia',
  '06': 'Alpes-Maritimes',
  '83': 'Var',
};

/** What an address adds to a town: a postcode, and at its end a region or a country. */
const POSTCODE = /\b\d{5}\b/g;
const WIDER_AREAS =
  /( (piemonte|piedmont|piemont|liguria|ligurie|lombardia|lombardy|lombardie|emilia romagna|(provence alpes )?cote d azur|italia|italy|italie|france|francia))+$/;

/** One name of a town. */
interface Entry {
  town: Town;
  /** Its words, one space apart. */
  spaced: string;
  /** Its words run together, since "San Remo" is Sanremo and "Santangelo" is Sant'Angelo. */
  joined: string;
}

interface Index {
  /** Most populous first. */
  entries: Entry[];
  /** Each province's folded name, by its code. */
  provinces: Map<string, string>;
}

type Matcher = (entry: Entry) => boolean;

/** Lower-case words without accents or punctuation, one space apart. Line breaks are kept. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

function buildIndex(): Index {
  const towns: Town[] = [];
  const names: string[] = [];
  const provinces = new Map<string, string>();
  for (const town of TOWNS) {
    if (!provinces.has(town.province))
      provinces.set(town.province, fold(PROVINCE_NAMES[town.province] ?? town.name));
    namesOf(town).forEach((name) => {
      towns.push(town);
      names.push(name);
    });
  }
  // Folding all the names as one text keeps the first keystroke fast.
  const text = fold(names.join('\n'));
  const [spaced, joined] = [text.split('\n'), text.replace(/ /g, '').split('\n')];
  const entries = towns.map((town, at) => ({ town, spaced: spaced[at]!, joined: joined[at]! }));
  return { entries, provinces };
}

let index: Index | undefined;

/** From best to worst: the whole name, its start, the starts of its words. */
function matchersFor(name: string): Matcher[] {
  const words = name.split(' ').map((word) => ABBREVIATIONS.get(word) ?? word);
  const whole = new RegExp(`^${words.join('')}$`);
  const start = new RegExp(`^${words.join('')}`);
  const wordStarts = words.map((word) => new RegExp(`\\b${word}`));
  return [
    ({ joined }) => whole.test(joined),
    ({ joined }) => start.test(joined),
    ({ spaced }) => wordStarts.every((wordStart) => wordStart.test(spaced)),
  ];
}

/** The text as a name, and as a name followed by a province where it ends with one. */
function readingsOf(text: string, provinces: Index['provinces']): Matcher[][] {
  const narrowed = [...provinces].flatMap(([province, name]) => {
    const ending = [province.toLowerCase(), name].find((label) => text.endsWith(` ${label}`));
    if (!ending) return [];
    const matchers = matchersFor(text.slice(0, -ending.length - 1));
    return [
      matchers.map(
        (matches) => (entry: Entry) => entry.town.province === province && matches(entry),
      ),
    ];
  });
  return [matchersFor(text), ...narrowed];
}

/** For each way of reading the query, its matchers from best to worst. */
function readQuery(query: string, provinces: Index['provinces']): Matcher[][] {
  const text = fold(query).replace(POSTCODE, '').replace(/\s+/g, ' ').trim();
  if (!text) return [];
  // Both, since a name may itself end in its region.
  return [...new Set([text, text.replace(WIDER_AREAS, '')])].flatMap((reading) =>
    readingsOf(reading, provinces),
  );
}

function findTowns(query: string, ranks: number[], limit: number): Town[] {
  index ??= buildIndex();
  const readings = readQuery(query, index.provinces);
  const found = new Set<Town>();
  for (const matches of ranks.flatMap((rank) => readings.map((reading) => reading[rank]!))) {
    if (found.size >= limit) break;
    index.entries.filter(matches).forEach(({ town }) => found.add(town));
  }
  return [...found].slice(0, limit);
}

/** The towns that a typed text may mean, best match first and then most populous first. */
export function searchTowns(query: string, limit: number = DEFAULT_LIMIT): Town[] {
  return query === '' ? [] : findTowns(query, [0, 1, 2], limit);
}

/** The towns whose whole name the text is. */
export function townsNamed(query: string): Town[] {
  return findTowns(query, [0], Infinity);
}
