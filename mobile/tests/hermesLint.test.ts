import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-') });

async function isRefused(code, filePath = 'mobile/core/sample.ts') {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.some(({ message }) => message.includes('Hermes lacks'));
}

test.each([
  ['cells.toSorted()', '[...cells].sort()'],
  ['Object.groupBy(cells, level)', 'Object.fromEntries(cells)'],
  ['byId.values().map(level)', 'Object.values(byId).map(level)'],
  ['seen.union(known)', 'z.union([seen, known])'],
  ['new Intl.ListFormat("it")', 'new Intl.NumberFormat("it")'],
])('the linter refuses %s in the app, and allows %s', async (lacking, present) => {
  expect([await isRefused(lacking), await isRefused(present)]).toEqual([true, false]);
});

test('the domain runs on the phone too, and the server does not', async () => {
  expect(await isRefused('cells.toSorted()', 'domain/src/sample.ts')).toBe(true);
  expect(await isRefused('cells.toSorted()', 'server/src/sample.ts')).toBe(false);
});
