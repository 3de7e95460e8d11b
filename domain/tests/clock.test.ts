import { afterEach, expect, it, vi } from 'vitest';

import { clockTime } from '../src/index.ts';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['UTC', ['00:30', '01:30', '00:30', '01:30']],
  ['Europe/Rome', ['01:30', '03:30', '02:30', '02:30']],
  ['America/New_York', ['20:30', '21:30', '20:30', '21:30']],
])(
  'tells the time in %s across Europe’s clock changes, on a phone there and for one',
  (zone, times) => {
    const instants = [
      '2026-03-29T00:30Z',
      '2026-03-29T01:30Z',
      '2026-10-25T00:30Z',
      '2026-10-25T01:30Z',
    ].map(Date.parse);
    expect(instants.map((timeMs) => clockTime(timeMs, zone))).toEqual(times);
    vi.stubEnv('TZ', zone);
    expect(instants.map((timeMs) => clockTime(timeMs))).toEqual(times);
  },
);
