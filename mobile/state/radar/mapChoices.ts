import { create } from 'zustand';

/** What the reader has chosen on the Map. Each launch starts with everything showing. */
export interface MapChoices {
  radarOn: boolean;
  temperaturesOn: boolean;
  stripOpen: boolean;
  cellId: string | null;
  watchedId: string | null;
}

export const useMapChoices = create<MapChoices>(() => ({
  radarOn: true,
  temperaturesOn: true,
  stripOpen: true,
  cellId: null,
  watchedId: null,
}));

export function choose(changes: Partial<MapChoices>): void {
  useMapChoices.setState(changes);
}
