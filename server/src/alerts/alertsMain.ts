// The alert thread's entry. It has a database connection of its own, so that requests never wait.
import { workerData } from 'node:worker_threads';

import { wallClock } from '../clock.ts';
import { answerCalls, callableThread } from '../entries.ts';
import { recordingSender } from '../push/recording.ts';
import type { Sender } from '../push/sender.ts';
import { openStore } from '../store/openStore.ts';
import { AlertService, type AlertHost, type AlertThreadData } from './alertService.ts';

const { address, accounts, mode } = workerData as AlertThreadData;

const senderFor = (account?: object): Sender =>
  account
    ? callableThread<Sender>('push/senderMain.ts', { workerData: account })
    : recordingSender();

const host: AlertHost = answerCalls(
  new AlertService({
    store: await openStore(address),
    senders: {
      ios: senderFor(accounts.ios),
      android: senderFor(accounts.android),
      web: senderFor(),
    },
    mode,
    wallNow: wallClock.now,
    part: (key) => host.part(key),
    warn: (line) => host.warn(line),
  }),
);
