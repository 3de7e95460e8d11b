/** A cell that another split from or absorbed. Its alerts from frames before `untilMs` carry over. */
export interface Ancestor {
  cellId: string;
  untilMs: number;
}

/** By cell id: every ancestor of the last hour, grandparents included. Cells with none are absent. */
export type Ancestry = Record<string, Ancestor[]>;
