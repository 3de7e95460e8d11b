import type { ChanceWeights } from '@storm-alert/domain';

import { FIRST_GUESS, fitWeights } from './fit.ts';
import { sampleOf } from './sample.ts';
import type { Studied } from './study.ts';

/** For each episode, the weights fitted on all the others. Each fit starts from the fit on all, which saves most steps, and runs until it has settled. */
export function weightsWithoutEach(
  episodes: readonly Studied[],
  onProgress: (done: number) => void,
): ChanceWeights[] {
  const samples = episodes.map(({ issues }) => sampleOf(issues, FIRST_GUESS));
  const onAll = fitWeights(samples);
  return samples.map((_, out) => {
    const weights = fitWeights(samples.toSpliced(out, 1), onAll);
    onProgress(out + 1);
    return weights;
  });
}
