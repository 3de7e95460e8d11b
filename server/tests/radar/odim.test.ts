import { offsetByKm } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { encodeDbz, NO_ECHO, UNOBSERVED } from '../../src/radar/field.ts';
import { FIELD_WHAT } from '../../src/radar/formats/odimWriter.ts';
import {
  byteOf,
  compositeIn,
  DRY,
  expectOneStorm,
  isInStorm,
  readGroups,
  SITE,
  STORM,
  sweepOf,
} from '../support/oneStorm.ts';
import { codeAt } from '../support/radarFiles.ts';

const CLUTTER = () => encodeDbz(60);
const coded = (more) => ({ what: { ...FIELD_WHAT, ...more } });
const refuses = (reading, cause) => expect(reading.then(() => 'read')).rejects.toThrow(cause);

describe('a composite', () => {
  const AROUND_BOLOGNA = '+proj=aeqd +lat_0=44.6547 +lon_0=11.6236 +datum=WGS84';
  const { where, layer } = compositeIn(AROUND_BOLOGNA);
  const plain = { where, dataset1: { data1: layer() } };
  const read = (groups) => readGroups('COMP', { ...plain, ...groups });
  const floats = (dry, what, options = {}) => ({
    dataset1: {
      data1: layer((point) => (isInStorm(point) ? 50 : dry), {
        Type: Float32Array,
        what: { quantity: 'DBZH', ...what },
        ...options,
      }),
    },
  });
  const cornered = (options) => ({ where: compositeIn(AROUND_BOLOGNA, 500, options).where });
  const { xscale, yscale, ...unscaled } = where;

  it.each([
    ['nothing unusual', {}],
    ['only its lower left and upper right corners', cornered({ corners: ['LL', 'UR'] })],
    ['one corner', cornered({ corners: ['LR'] })],
    ['the centres of its corner pixels', cornered({ inset: 0.5 })],
    [
      'its scale under the dataset',
      { where: unscaled, dataset1: { where: { xscale, yscale }, data1: layer() } },
    ],
    [
      'its coding under the dataset',
      { dataset1: { what: FIELD_WHAT, data1: layer(byteOf, { what: {} }) } },
    ],
    [
      'TH in the dataset before DBZH',
      { dataset1: { data1: layer(CLUTTER, coded({ quantity: 'TH' })) }, dataset2: plain.dataset1 },
    ],
    [
      'TH beside DBZH',
      { dataset1: { data1: layer(CLUTTER, coded({ quantity: 'TH' })), data2: layer() } },
    ],
    ['TH alone', { dataset1: { data1: layer(byteOf, coded({ quantity: 'TH' })) } }],
    [
      'a side view before its map',
      { dataset1: { what: { product: 'HSP' }, data1: layer(CLUTTER) }, dataset2: plain.dataset1 },
    ],
    [
      'its storm at the second of two heights',
      { dataset1: { data1: layer(() => NO_ECHO) }, dataset2: plain.dataset1 },
    ],
    [
      'a second time after the first',
      { dataset2: { what: { endtime: '123000' }, data1: layer(CLUTTER) } },
    ],
    [
      'a time axis of one step',
      { dataset1: { data1: { ...layer(), data: { ...layer().data, shape: [1, 121, 150] } } } },
    ],
    ['floats without a gain', floats(-999, { undetect: -999, nodata: -9999 })],
    ['a marker that float32 rounds', floats(-999.9, { undetect: -999.9, nodata: -9999.9 })],
    [
      'a marker that float64 does not round',
      floats(-999.9, { undetect: Math.fround(-999.9) }, { Type: Float64Array }),
    ],
    ['NaN for no echo', floats(NaN, { undetect: NaN, nodata: -9999 })],
    [
      '16-bit pixels',
      {
        dataset1: {
          data1: layer((point) => (isInStorm(point) ? 5000 : -32768), {
            Type: Int16Array,
            ...coded({ gain: 0.01, offset: 0, undetect: -32768, nodata: 32767 }),
          }),
        },
      },
    ],
  ])('is read with %s', async (_, groups) => expectOneStorm(await read(groups)));

  it.each([
    [AROUND_BOLOGNA, '+proj=aeqd +lat_0=44.6547N +lon_0=11.6236E +datum=WGS84'],
    [AROUND_BOLOGNA, ` +proj=aeqd  +lat_0=44d39'16.92"N +lon_0=11d37.416' +datum=WGS84 `],
    [AROUND_BOLOGNA, '+proj=aeqd +lat_0=0.779372r +lon_0 = 1.16236e1 +datum=WGS84'],
    [
      '+proj=laea +lat_0=-10 +lon_0=-2 +datum=WGS84',
      '+proj=laea +lat_0=10S +lon_0=2W +datum=WGS84',
    ],
    ['+proj=utm +zone=32 +datum=WGS84', '+init=epsg:32632'],
    ['+proj=utm +zone=32 +datum=WGS84', 'EPSG:32632'],
    ['+proj=longlat +datum=WGS84', '+init=EPSG:4326 +no_defs', 0.005],
    ['+proj=longlat +datum=WGS84', '+proj=latlong +ellps=WGS84', 0.005],
    ['+proj=utm +zone=32 +datum=WGS84 +units=km', '+init=epsg:32632 +units=km', 0.5],
  ])('in %s is placed by the projdef %s', async (projection, projdef, step = 500) => {
    const grid = compositeIn(projection, step);
    expectOneStorm(
      await read({ where: { ...grid.where, projdef }, dataset1: { data1: grid.layer() } }),
      0.4,
    );
  });

  it.each([
    ['marked as missing', { undetect: -999, nodata: NaN }],
    ['that nothing explains', { undetect: -999, nodata: -9999 }],
    ['that stands for both', { undetect: NaN, nodata: NaN }],
  ])('does not take a NaN %s for dry ground', async (_, what) =>
    expect(codeAt((await read(floats(NaN, what))).field, DRY)).toBe(UNOBSERVED),
  );

  const placed = (more) => ({ where: { ...where, ...more } });
  it.each([
    ['another scale than its corners', placed({ xscale: 1000 }), 'corners do not agree'],
    ['a corner out of place', placed({ LR_lat: where.LR_lat + 0.1 }), 'corners do not agree'],
    [
      'another projection than its corners',
      placed({ projdef: '+proj=aeqd +lat_0=0 +lon_0=0 +datum=WGS84' }),
      'corners do not agree',
    ],
    [
      'another size than its pixels',
      placed({ xsize: 121, ysize: 150 }),
      'where/xsize is 121, but its pixels give 150',
    ],
    ['no corner', cornered({ corners: [] }), 'gives no corner'],
    [
      'an angle that is none',
      placed({ projdef: '+proj=aeqd +lat_0=44,65 +lon_0=11' }),
      'unreadable +lat_0=44,65',
    ],
    ['an unknown projection', placed({ projdef: '+proj=flat' }), 'projection is unknown'],
    [
      'bytes without a gain',
      { dataset1: { data1: layer(byteOf, { what: { quantity: 'DBZH' } }) } },
      'what/gain',
    ],
    [
      'a gain that flattens every storm',
      { dataset1: { data1: layer(byteOf, coded({ gain: 0.001 })) } },
      'cannot code a storm',
    ],
    [
      'a third dimension',
      { dataset1: { data1: { ...layer(), data: { ...layer().data, shape: [11, 11, 150] } } } },
      '11 × 11 × 150, not rows and columns',
    ],
  ])('is refused with %s', (_, groups, cause) => refuses(read(groups), cause));
});

describe('a volume', () => {
  const read = (sweep, groups) =>
    readGroups('PVOL', { where: SITE, dataset1: sweepOf(sweep), ...groups });
  const rays = (count, bearingOf) => Array.from({ length: count }, (_, ray) => bearingOf(ray));
  const listed = (bearings, half = 0.5) => ({
    bearings,
    how: {
      startazA: Float64Array.from(bearings, (bearing) => (bearing - half + 360) % 360),
      stopazA: Float64Array.from(bearings, (bearing) => (bearing + half) % 360),
    },
  });
  const FROM_EAST = rays(360, (ray) => (ray + 90) % 360);
  const SECTOR = rays(180, (ray) => (ray + 340.5) % 360);
  const BROKEN = { shows: CLUTTER, how: { malfunc: 'True' } };

  it.each([
    ['nothing unusual', {}, {}],
    ['rstart in kilometres, before ODIM 2.4', { startKm: 2 }, { Conventions: 'ODIM_H5/V2_3' }],
    [
      'rstart in metres, from ODIM 2.4',
      { startKm: 2, where: { rstart: 2000 } },
      { Conventions: 'ODIM_H5/V2_4' },
    ],
    [
      'its version in /what alone',
      { startKm: 2, where: { rstart: 2000 } },
      { what: { version: 'H5rad 2.4' } },
    ],
    ['a first ray before north', { bearings: rays(360, (ray) => ray), how: { astart: -0.5 } }, {}],
    ['listed rays that start in the east', listed(FROM_EAST), {}],
    ['listed rays that turn the other way', listed(FROM_EAST.toReversed(), -0.5), {}],
    ['listed rays that are uneven', listed(rays(360, (ray) => ray + 0.3 * Math.sin(ray))), {}],
    [
      'only the rays’ starts',
      { bearings: FROM_EAST, how: { startazA: listed(FROM_EAST).how.startazA } },
      {},
    ],
    [
      'rays listed as text',
      {
        bearings: FROM_EAST,
        how: { azangles: FROM_EAST.map((at) => `${at - 0.5}:${at + 0.5}`).join() },
      },
      {},
    ],
    [
      'a comma after the last ray',
      {
        bearings: FROM_EAST,
        how: { azangles: FROM_EAST.map((at) => `${at - 0.5}:${at + 0.5},`).join('') },
      },
      {},
    ],
    ['a full turn that says where it began', { where: { startaz: 137, stopaz: 136.9 } }, {}],
    ['a broken sweep', {}, { dataset2: sweepOf(BROKEN) }],
    ['a sweep that says it is not broken', { how: { malfunc: 'False' } }, {}],
    [
      'TH in a dataset of its own',
      {},
      { dataset2: sweepOf({ shows: CLUTTER, ...coded({ quantity: 'TH' }) }) },
    ],
    [
      'a marker that float32 rounds',
      {
        shows: (point) => (isInStorm(point) ? 50 : -999.9),
        Type: Float32Array,
        ...coded({ gain: 1, offset: 0, undetect: -999.9 }),
      },
      {},
    ],
  ])('is read with %s', async (_, sweep, groups) => expectOneStorm(await read(sweep, groups)));

  it('does not take a value that is both nodata and undetect for a clear sky', async () => {
    const dryCode = async (what) =>
      codeAt((await read(coded(what))).field, offsetByKm(SITE, -50, 0));
    expect([await dryCode({}), await dryCode({ nodata: 0 })]).toEqual([NO_ECHO, UNOBSERVED]);
  });

  it.each([
    ['listed rays', listed(SECTOR)],
    ['its limits', { bearings: SECTOR, where: { startaz: 340, stopaz: 160 } }],
  ])('sees only its sector, given by %s', async (_, sweep) => {
    const picture = await read(sweep);
    expectOneStorm(picture);
    expect(
      [
        [0, 50],
        [-50, 0],
      ].map((offset) => codeAt(picture.field, offsetByKm(SITE, ...offset))),
    ).toEqual([NO_ECHO, UNOBSERVED]);
  });

  it('confirms only what shows at two elevations, and no more than 10 dB above the weaker', async () => {
    const confirmedBy = async (elangle, code) => {
      const second = sweepOf({
        where: { elangle },
        shows: (point) => (isInStorm(point) ? code : NO_ECHO),
      });
      return codeAt((await read({}, { dataset2: second })).confirmed, STORM);
    };
    expect([
      await confirmedBy(1.5, encodeDbz(46)),
      await confirmedBy(1.5, encodeDbz(20)),
      await confirmedBy(1.5, NO_ECHO),
      await confirmedBy(0.5, encodeDbz(50)),
    ]).toEqual([encodeDbz(50), encodeDbz(30), NO_ECHO, NO_ECHO]);
  });

  it.each([
    ['every sweep broken', BROKEN, {}, 'marks its radar as broken'],
    ['its radar broken', {}, { how: { malfunc: 'True' } }, 'marks its radar as broken'],
    ['rstart in metres before ODIM 2.4', { where: { rstart: 125 } }, {}, 'where/rstart'],
    ['rscale in kilometres', { where: { rscale: 0.5 } }, {}, 'where/rscale'],
    ['rays and bins swapped', { where: { nrays: 200, nbins: 360 } }, {}, 'where/nrays is 200'],
    ['too few listed rays', { how: listed(SECTOR).how }, {}, 'does not fit its 360 rays'],
  ])('is refused with %s', (_, sweep, groups, cause) => refuses(read(sweep, groups), cause));
});
