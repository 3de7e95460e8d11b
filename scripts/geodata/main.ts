import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../expo.ts';
import { buildCities } from './cities.ts';
import { buildCoverage } from './coverage.ts';
import { readGazetteer } from './gazetteer.ts';
import { buildBorders, buildRivers, buildRoads } from './lines.ts';
import { buildLakes, buildLand } from './shores.ts';
import { buildTowns } from './towns.ts';

function write(path: string, json: string): void {
  writeFileSync(join(ROOT, path), `${json}\n`);
  console.log(`${path}: ${Math.round(Buffer.byteLength(json) / 1000)} KB`);
}

const coverage = await buildCoverage();
write('domain/src/data/coverage.json', JSON.stringify(coverage));

const gazetteer = readGazetteer();
const towns = buildTowns(gazetteer, coverage);
const rows = towns.map((row) => JSON.stringify(row));
write('domain/src/data/towns.json', `[\n${rows.join(',\n')}\n]`);

const townPositions = towns.map(([, , lat, lon]) => [lon, lat]);
const basemap = {
  land: await buildLand(townPositions),
  lakes: await buildLakes(townPositions),
  rivers: await buildRivers(),
  borders: await buildBorders(),
  roads: await buildRoads(),
  cities: buildCities(gazetteer, coverage),
};
write('mobile/assets/basemap.json', JSON.stringify(basemap));
