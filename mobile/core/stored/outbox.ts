import type { Place } from '@storm-alert/domain';

import { DEVICE, type Change } from './schema.ts';

export type SyncState = Place['syncState'];

/** A subject that is already waiting keeps its turn. */
export function enqueue(outbox: Change[], subject: string): Change[] {
  const waiting = outbox.find((change) => change.subject === subject);
  if (!waiting) return [...outbox, { subject, revision: 1, failed: false }];
  const renewed = { subject, revision: waiting.revision + 1, failed: false };
  return outbox.map((change) => (change === waiting ? renewed : change));
}

export function syncStateOf(outbox: Change[], subject: string): SyncState {
  const change = outbox.find((candidate) => candidate.subject === subject);
  if (!change) return 'synced';
  return change.failed ? 'failed' : 'pending';
}

const isSame = (a: Change, b: Change): boolean =>
  a.subject === b.subject && a.revision === b.revision;

export function settle(outbox: Change[], sent: Change): Change[] {
  return outbox.filter((change) => !isSame(change, sent));
}

export function refuse(outbox: Change[], sent: Change): Change[] {
  return outbox.map((change) => (isSame(change, sent) ? { ...change, failed: true } : change));
}

export function markAll(outbox: Change[], failed: boolean): Change[] {
  return outbox.map((change) => ({ ...change, failed }));
}

/** The server takes nothing else from a device that it does not know. */
export function withDeviceFirst(outbox: Change[]): Change[] {
  const all = enqueue(outbox, DEVICE);
  const isDevice = ({ subject }: Change): boolean => subject === DEVICE;
  return [...all.filter(isDevice), ...all.filter((change) => !isDevice(change))];
}
