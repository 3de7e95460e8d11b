import type { Log } from '../log.ts';
import { findEpisodes, readSequence } from './episodes.ts';
import { replay, type Issue, type Replay, type Scope } from './replay.ts';

export interface Studied {
  name: string;
  issues: Issue[];
}

interface Watcher {
  log: Log;
  onProgress: (what: string, done: number, total: number) => void;
  /** Frames are held for one sequence at a time, so this is the only look at them. */
  onReplay?: (episode: string, replayed: Replay) => void;
}

/** Replays every episode under the folders. Those too short for a forecast are left out. */
export async function study(
  folders: readonly string[],
  scope: Scope,
  { log, onProgress, onReplay }: Watcher,
): Promise<Studied[]> {
  const episodes = await findEpisodes(folders, log);
  const total = episodes.flatMap(({ sequences }) => sequences.flat()).length;
  const studied: Studied[] = [];
  let done = 0;
  for (const { name, sequences } of episodes) {
    const issues: Issue[] = [];
    for (const sequence of sequences) {
      const replayed = replay(await readSequence(sequence, log), scope);
      if (replayed.issues.length > 0 && replayed.issues[0]!.places.length > 0) {
        onReplay?.(name, replayed);
        issues.push(...replayed.issues);
      }
      onProgress('Replaying frames', (done += sequence.length), total);
    }
    if (issues.length > 0) studied.push({ name, issues });
  }
  if (studied.length === 0) {
    throw new Error(
      `${folders.join(', ')}: ${total} radar frames, and none can be scored. That takes one with ${scope.warmUpMinutes} minutes of frames before it and an hour after it, over observed ground.`,
    );
  }
  return studied;
}
