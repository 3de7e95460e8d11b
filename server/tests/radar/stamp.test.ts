import { expect, it } from 'vitest';

import { NOON } from '../../../domain/tests/cells.ts';
import { timeInName } from '../../src/radar/stamp.ts';

it.each([
  'vmi_20260711T1200Z.tif',
  '11-07-2026-12-00.tif',
  '11.07.2026 12h00.tif',
  'Copy of radar 2026-07-11 12.00 (2).TIF',
  'OPERA@20260711T1200@0@DBZH.tiff',
  '202607111200.tif',
  'PAGZ41_C_PIEM_20260711120002dBZ.h5',
  '2026_07_11_12_00_00.tif',
  '2026-07-11-12-00-00-1.tif',
  '20260711T1200-01.tif',
  '20260711T1200-1205.tif',
  '2026-07-11T13:00:00+01:00.tif',
  '2026-07-11T14:00+02:00.tif',
  '2026-07-11T14:00:00.000+02.tif',
  '20260711T140000+0200.tif',
  '2026-07-11T14_00_00+02_00.tif',
  '2026-07-11T14-00-00+02-00.tif',
  '2026-07-11T14%3A00%3A00%2B02%3A00.tif',
  '2026-07-11T07:00:00-05:00.tif',
  '2026-07-11T07:00:00-0500.tif',
  '2026-07-11T07:00-05.tif',
  '2026-07-11 12:00-12:05.tif',
  '2026-07-11T17:30+05:30.tif',
  '2026-07-12T01:00+13:00.tif',
  '2026-07-11 14.00 UTC+2.tif',
  '2026-07-11 9.00 GMT-3.tif',
  '20260711_1400_CEST.tif',
  '2026-07-11 at 12.00.00 PM.tif',
  '2026-07-11 2.00 pm CEST.tif',
])('finds noon UTC in %s', (name) => expect(timeInName(name)).toBe(NOON));

it.each([
  'radar.tif',
  '20260711.tif',
  '20260230T1200Z.tif',
  '20260711T2500Z.tif',
  '20260711T1260Z.tif',
  '07-25-2026-12-00.tif',
])('finds no time in %s', (name) => expect(timeInName(name)).toBeUndefined());

it.each([
  ['20260711T1100-1200.tif', 'offset or not'],
  ['2026-07-11 11:55-12:00.tif', 'offset or not'],
  ['20260711T1400_local.tif', 'local time'],
])('does not guess at %s', (name, cause) => expect(() => timeInName(name)).toThrow(cause));
