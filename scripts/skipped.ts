import { relative } from 'node:path';

import type { JsonTestResults } from 'vitest/reporters';

import { ROOT } from './expo.ts';

/** A line for each suite that has skipped tests. A suite's title says what it needs. */
export function skippedIn({ testResults }: JsonTestResults): string[] {
  const suites = testResults.flatMap(({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status !== 'passed' && status !== 'failed')
      .map(({ ancestorTitles, title }) => `${relative(ROOT, name)}: ${ancestorTitles[0] ?? title}`),
  );
  return [...new Set(suites)].map(
    (suite) => `${suite}, ${suites.filter((other) => other === suite).length} skipped`,
  );
}
