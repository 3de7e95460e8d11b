import type { Bounds, Contours } from '@storm-alert/domain';

/** A frame's radar, ready to draw. */
export interface Picture {
  uri: string;
  /** Absent where `uri` is the complete tile, as in a listing that release 0.1 kept. */
  smooth?: { bounds: Bounds; contours: Contours };
}
