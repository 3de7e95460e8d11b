import type { Point } from '@storm-alert/domain';
import { create } from 'zustand';

import type { MapView } from '../../core/scene/camera/view.ts';

/** What the camera keeps in sight. The reader's own move ends it. */
export type Aim =
  /** The most threatened place, if any, and its storm. The Map opens with it. */
  | { kind: 'threat' }
  /** The selected cell, wherever the slider takes it. */
  | { kind: 'selection' }
  | { kind: 'point'; point: Point }
  | { kind: 'subject'; watchedId?: string | null; cellId?: string | null };

/** What the reader has chosen on the Map. */
export interface MapChoices {
  radarOn: boolean;
  temperaturesOn: boolean;
  legendOpen: boolean;
  cellId: string | null;
  watchedId: string | null;
  /** Open ground that was tapped for its outlook. It is neither stored nor sent. */
  spot: Point | null;
  /** Where the camera last came to rest. */
  view: MapView | null;
  aim: Aim | null;
}

export const useMapChoices = create<MapChoices>(() => ({
  radarOn: true,
  temperaturesOn: true,
  legendOpen: false,
  cellId: null,
  watchedId: null,
  spot: null,
  view: null,
  aim: { kind: 'threat' },
}));

/**
 * Selecting a cell aims the camera at it, and closing its sheet lets the camera go. Choosing a
 * place takes the tapped spot away.
 */
export function choose(changes: Partial<MapChoices>): void {
  const { cellId, watchedId } = changes;
  useMapChoices.setState({
    ...(cellId !== undefined && { aim: cellId ? { kind: 'selection' } : null }),
    ...(watchedId !== undefined && { spot: null }),
    ...changes,
  });
}
