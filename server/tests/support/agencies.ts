import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { MINUTE_MS, SLOT_MS, slotOf, toIso } from '@storm-alert/domain';

import { compactTime } from '../../src/feeds/live/radarSource.ts';
import { timeInName } from '../../src/radar/stamp.ts';
import { listen } from './loopback.ts';
import { feedsAt } from './serverProcess.ts';

export const DELAY_MS = { dpc: 7.5 * MINUTE_MS, opera: 4 * MINUTE_MS, arpa: 3 * MINUTE_MS };
/** Radar-DPC sends this with status 500. */
const NO_SUCH_FRAME = {
  error: 'S3 error: An error occurred (403) when calling the HeadObject operation: Forbidden',
};

/**
 * The five services on one loopback port, answering as their clients describe them. `data` gives the
 * files and replies; `faults[service]` may take over a request by returning true.
 */
export async function serveAgencies(clock, data) {
  const faults = {};
  const requests = [];
  const delaysMs = { ...DELAY_MS };
  const newest = (service) => slotOf(clock.now() - delaysMs[service]);

  async function answer(request, service, url) {
    if (url.pathname === '/dpc/findLastProductByType')
      return {
        total: 1,
        lastProducts: [{ productType: 'VMI', time: newest('dpc'), period: 'PT5M' }],
      };
    if (url.pathname === '/dpc/downloadProduct') {
      const { productDate } = JSON.parse(await text(request));
      if (productDate > newest('dpc') || !data.dpc(productDate)) return NO_SUCH_FRAME;
      const [year, month, day, hour, minute] = toIso(productDate).split(/\D/);
      const key = `VMI/${day}-${month}-${year}-${hour}-${minute}.tif`;
      return {
        bucket: 'radar',
        key,
        url: `http://${request.headers.host}/dpc/${key}?signature=secret`,
        expiresSeconds: 300,
      };
    }
    if (service === 'dpc') return data.dpc(timeInName(url.pathname));
    if (service === 'opera') {
      const timeMs =
        /^\/opera\/\d{4}\/\d\d\/\d\d\/OPERA\/COMP\/OPERA@\d{8}T\d{4}@0@DBZH\.tiff$/.test(
          url.pathname,
        ) && timeInName(url.pathname);
      return timeMs && timeMs <= newest('opera') ? data.opera(timeMs) : 403;
    }
    if (service === 'arpa') {
      const [, , radar, file] = url.pathname.split('/');
      if (file) return file.endsWith('dBZ.h5') ? data.volume(radar, timeInName(file)) : 404;
      const stems = Array.from(
        { length: 12 },
        (_, back) =>
          `PAGZ4${radar === 'bric' ? 1 : 2}_C_PIEM_${compactTime(newest('arpa') - back * SLOT_MS).replace('T', '')}02`,
      );
      return Buffer.from(
        stems
          .flatMap((stem) =>
            ['', 'dBZ', 'dBuZ', 'Vu'].map(
              (kind) => `<a href="${stem}${kind}.h5">${stem}${kind}.h5</a>`,
            ),
          )
          .join('\n'),
      );
    }
    if (service === 'meteohub')
      return url.searchParams.get('q').includes('license:CCBY_COMPLIANT')
        ? (data.meteoHub?.() ?? 204)
        : 400;
    if (url.pathname.endsWith('/locations'))
      return { features: [{ id: 'nice', properties: { name: 'Nice' } }] };
    return data.esoh?.() ?? 404;
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://agency');
    const service = url.pathname.split('/')[1];
    requests.push({ service, url, headers: request.headers, atMs: clock.now() });
    if (faults[service]?.(response, url)) return;
    const reply = await answer(request, service, url);
    if (reply === NO_SUCH_FRAME) response.statusCode = 500;
    if (typeof reply === 'number') response.writeHead(reply).end();
    else response.end(Buffer.isBuffer(reply) ? reply : JSON.stringify(reply));
  });
  return { env: feedsAt(`http://127.0.0.1:${await listen(server)}`), faults, delaysMs, requests };
}
