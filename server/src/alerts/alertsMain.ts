// The alert thread's entry. It has a database connection of its own, so that requests never wait.
import { workerData } from 'node:worker_threads';

import { wallClock } from '../clock.ts';
import { answerCalls, callableThread } from '../entries.ts';
import { recordingSender } from '../push/recording.ts';
import type { Platform } from '../push/sender.ts';
import { openStore } from '../store/openStore.ts';
import { AlertService, type AlertHost, type AlertThreadData } from './alertService.ts';
import { Lane } from './lane.ts';
import type { LaneThreadData } from './laneMain.ts';

const { address, accounts, mode } = workerData as AlertThreadData;
const warn = (line: string): void => host.warn(line);
const deps = { store: await openStore(address), mode, wallNow: wallClock.now, warn };

function laneFor(platform: Platform, account?: LaneThreadData['account']): Lane {
  if (!account) return new Lane({ ...deps, platform, sender: recordingSender() });
  const data: LaneThreadData = { address, mode, platform, account };
  return callableThread<Lane>('alerts/laneMain.ts', { workerData: data }, { warn });
}

const host: AlertHost = answerCalls(
  new AlertService({
    ...deps,
    lanes: {
      ios: laneFor('ios', accounts.ios),
      android: laneFor('android', accounts.android),
      web: laneFor('web'),
    },
    part: (key) => host.part(key),
  }),
);
