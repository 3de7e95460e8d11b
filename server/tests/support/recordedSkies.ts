import { skyOf } from '@storm-alert/domain';

import { chancePlanesOf } from '../../src/chance/planes.ts';
import { analyseAll } from '../../src/nowcast/nowcast.ts';
import { unobservedOf } from '../../src/radar/unobserved.ts';
import { traceContours } from '../../src/tiles/traceContours.ts';

/** The arguments of `skyOf` for one analysed frame, as the API would serve them. */
export function skyPartsOf({ cells, history, motion }) {
  const { timeMs, field } = history.at(-1);
  return [
    cells,
    timeMs,
    unobservedOf(field),
    traceContours(field),
    chancePlanesOf(history, motion),
  ];
}

/** Analyses the frames in order. The function returned gives the sky at a UTC time such as "21:20". */
export function skiesOf(frames) {
  const [analyses, remaining] = [[], analyseAll(frames)];
  return (clock) => {
    const index = frames.findIndex(({ timeMs }) =>
      new Date(timeMs).toISOString().includes(`T${clock}`),
    );
    while (analyses.length <= index) analyses.push(remaining.next().value);
    return skyOf(...skyPartsOf(analyses[index]));
  };
}
