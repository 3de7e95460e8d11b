// A push service's thread. In a large storm, wording and sending its pushes takes a core of its own.
import { workerData } from 'node:worker_threads';

import type { FeedMode } from '@storm-alert/domain';

import { wallClock } from '../clock.ts';
import { answerCalls } from '../entries.ts';
import { messageOf, type Log } from '../log.ts';
import { apnsSender, type AppleAccount } from '../push/apns.ts';
import type { GoogleAccount } from '../push/fcm.ts';
import type { Platform } from '../push/sender.ts';
import { openStore, type StoreAddress } from '../store/openStore.ts';
import { Lane } from './lane.ts';

export interface LaneThreadData {
  address: StoreAddress;
  mode: FeedMode;
  platform: Platform;
  account: AppleAccount | GoogleAccount;
}

const { address, mode, platform, account } = workerData as LaneThreadData;
const sender =
  'topic' in account ? apnsSender(account) : (await import('../push/fcm.ts')).fcmSender(account);
const store = await openStore(address);
const warn = (line: string): void => host.warn(line);
const host: Pick<Log, 'warn'> = answerCalls(
  new Lane({ store, platform, sender, mode, wallNow: wallClock.now, warn }),
);

// That push fails when no answer comes. Ending the thread would repeat all the others in flight.
process.on('uncaughtException', (error) => warn(`An ${platform} push broke: ${messageOf(error)}`));
