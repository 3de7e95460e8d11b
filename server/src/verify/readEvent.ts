import type { Log } from '../log.ts';
import type { Observation } from '../radar/field.ts';
import { findEpisodes, readSequence } from './episodes.ts';

/** Every frame in a folder, oldest first. */
export async function readEvent(folder: string, log: Log): Promise<Observation[]> {
  const episodes = await findEpisodes([folder], log);
  return readSequence(
    episodes.flatMap(({ sequences }) => sequences.flat()),
    log,
  );
}
