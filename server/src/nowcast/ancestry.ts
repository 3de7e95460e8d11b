import { z } from 'zod';

/** A cell that another split from or absorbed. Its alerts from frames before `untilMs` carry over. */
export const ancestorSchema = z.object({ cellId: z.string(), untilMs: z.number() });
export type Ancestor = z.infer<typeof ancestorSchema>;

/** By cell id: every ancestor of the last hour, grandparents included. Cells with none are absent. */
export const ancestrySchema = z.record(z.string(), z.array(ancestorSchema));
export type Ancestry = z.infer<typeof ancestrySchema>;
