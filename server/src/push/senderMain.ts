// A sender's thread. HTTP/2 over TLS takes a core of its own in a large storm.
import { workerData } from 'node:worker_threads';

import { answerCalls } from '../entries.ts';
import { apnsSender, type AppleAccount } from './apns.ts';
import type { GoogleAccount } from './fcm.ts';

const account = workerData as AppleAccount | GoogleAccount;
answerCalls(
  'topic' in account ? apnsSender(account) : (await import('./fcm.ts')).fcmSender(account),
);
