import type { Clock } from '../../clock.ts';
import type { FeedContext } from '../feed.ts';
import { arpaSources } from './arpa.ts';
import { createDownload } from './download.ts';
import { dpcSource } from './dpc.ts';
import { esohSource } from './esoh.ts';
import { meteoHubSource } from './meteoHub.ts';
import { operaSource } from './opera.ts';
import { RadarWatch } from './radarWatch.ts';
import { StationWatch } from './stationWatch.ts';

export interface Watches {
  clock: Clock;
  national: RadarWatch;
  volumes: RadarWatch[];
  opera: RadarWatch;
  stations: StationWatch[];
}

export function watchSources(context: FeedContext): Watches {
  const { settings, clock } = context;
  const download = createDownload(settings);
  return {
    clock,
    national: new RadarWatch(dpcSource(settings, download), context),
    volumes: arpaSources(settings, download).map((source) => new RadarWatch(source, context)),
    opera: new RadarWatch(operaSource(settings, download), context),
    stations: [meteoHubSource, esohSource].map(
      (source) => new StationWatch(source(settings, download), context),
    ),
  };
}
