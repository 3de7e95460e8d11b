// Writes dist/LICENCES.txt: the licence of every library that the package's bundles may hold.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo.ts';

interface Locked {
  version: string;
  license?: string;
  dev?: boolean;
  link?: boolean;
}

const lockfile = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')) as {
  packages: Record<string, Locked>;
};
const packagesByText = new Map<string, string[]>();

for (const [path, { version, license, dev, link }] of Object.entries(lockfile.packages)) {
  const folder = join(ROOT, path);
  if (dev || link || !path.includes('node_modules/') || !existsSync(folder)) continue;
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(join(folder, entry.name), 'utf8').trim());
  const text = texts.join('\n\n') || `Licence: ${license ?? 'not stated'}`;
  packagesByText.set(text, [
    ...(packagesByText.get(text) ?? []),
    `${path.split('node_modules/').at(-1)} ${version}`,
  ]);
}

writeFileSync(
  join(ROOT, 'dist/LICENCES.txt'),
  [...packagesByText]
    .map(([text, names]) => `${names.join(', ')}\n\n${text}\n`)
    .join(`\n${'-'.repeat(80)}\n\n`),
);
