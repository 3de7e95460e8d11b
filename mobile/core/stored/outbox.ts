import type { Place } from '@storm-alert/domain';

import { CHECK_IN, type Change } from './schema.ts';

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

const isEdit = ({ subject }: Change): boolean => subject !== CHECK_IN;

export function markEdits(outbox: Change[], failed: boolean): Change[] {
  return outbox.map((change) => (isEdit(change) ? { ...change, failed } : change));
}

/** Of all changes together, since a deletion or a setting has no row of its own to show it. */
export function overallSyncState(outbox: Change[]): SyncState {
  if (outbox.some(({ failed }) => failed)) return 'failed';
  return outbox.some(isEdit) ? 'pending' : 'synced';
}
