import type { Log } from '../../src/log.ts';
import type { Observation } from '../../src/radar/field.ts';
import { findEpisodes, readSequence } from '../../src/verify/episodes.ts';

/** Every frame in a folder, oldest first. */
export async function readEvent(folder: string, log: Log): Promise<Observation[]> {
  const episodes = await findEpisodes([folder], log);
  return readSequence(
    episodes.flatMap(({ sequences }) => sequences.flat()),
    log,
  );
}
