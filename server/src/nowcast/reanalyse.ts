import type { StormCell } from '@storm-alert/domain';

import type { Observation } from '../radar/field.ts';
import type { Ancestor, Ancestry } from './ancestry.ts';
import { analyseAll, ancestryOf, type Analysis } from './nowcast.ts';

/** What phones and alerts already know. */
export interface Announced {
  /** By the frame's time. */
  cells: ReadonlyMap<number, readonly StormCell[]>;
  /** Of the newest of those frames. */
  ancestry: Ancestry;
}

/** A frame's outlines depend on that frame alone, so the centroid tells a cell in any analysis. */
export const spotOf = (cell: StormCell): string => `${cell.centroidLat} ${cell.centroidLon}`;

/** For each id of the new analyses: the ids that it was announced under, newest first. */
function aliasesOf(
  history: readonly Observation[],
  analyses: readonly Analysis[],
  announced: Announced,
): Map<string, Ancestor[]> {
  const aliases = new Map<string, Ancestor[]>();
  for (const [index, { timeMs }] of [...history.entries()].reverse()) {
    const ids = new Map(announced.cells.get(timeMs)?.map((cell) => [spotOf(cell), cell.id]));
    for (const cell of analyses[index]!.cells) {
      const cellId = ids.get(spotOf(cell));
      const known = aliases.get(cell.id) ?? [];
      if (cellId && !known.some((alias) => alias.cellId === cellId))
        aliases.set(cell.id, [...known, { cellId, untilMs: timeMs + 1 }]);
    }
  }
  return aliases;
}

/** Each storm takes the newest of its announced ids that no storm seen later has taken. */
function namerOf(aliases: ReadonlyMap<string, Ancestor[]>): (id: string) => string {
  const claims = [...aliases].flatMap(([id, known]) => known.map((alias) => ({ id, ...alias })));
  const names = new Map<string, string>();
  const taken = new Set<string>();
  for (const { id, cellId } of claims.sort((a, b) => b.untilMs - a.untilMs)) {
    if (names.has(id) || taken.has(cellId)) continue;
    names.set(id, cellId);
    taken.add(cellId);
  }
  return (id) => {
    if (names.has(id)) return names.get(id)!;
    let name = id;
    while (taken.has(name)) name += '_';
    names.set(id, name);
    taken.add(name);
    return name;
  };
}

/**
 * Analyses the whole history afresh, as if it had come in order. A storm keeps the id that it was
 * last announced under, and any other becomes its ancestor, so that nobody is alerted to it again.
 */
export function reanalyse(
  history: readonly Observation[],
  announced: Announced,
): { cells: StormCell[][]; newest: Analysis } {
  const analyses = [...analyseAll(history)];
  const aliases = aliasesOf(history, analyses, announced);
  const nameOf = namerOf(aliases);
  const inherited = (id: string): Ancestor[] =>
    (aliases.get(id) ?? []).flatMap((alias) => [
      alias,
      ...(announced.ancestry[alias.cellId] ?? []),
    ]);

  const cells = analyses.map((analysis) =>
    analysis.cells.map((cell) => ({ ...cell, id: nameOf(cell.id) })),
  );
  const last = analyses.at(-1)!;
  const tracked = last.tracker.cells.map((cell) => {
    const id = nameOf(cell.id);
    const renamed = cell.ancestors.map((ancestor) => ({
      ...ancestor,
      cellId: nameOf(ancestor.cellId),
    }));
    const ancestors = [...renamed, ...inherited(cell.id)].filter(({ cellId }) => cellId !== id);
    return { ...cell, id, ancestors };
  });
  return {
    cells,
    newest: {
      ...last,
      cells: cells.at(-1)!,
      ancestry: ancestryOf(tracked.slice(0, last.cells.length)),
      tracker: { ...last.tracker, cells: tracked },
    },
  };
}
