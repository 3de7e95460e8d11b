import { create } from 'zustand';

import type { PlaceDraft } from '../../core/places/placeForm.ts';

interface WaitingDraft {
  /** Of the place, saved or not. */
  id: string;
  isNew: boolean;
  edits: Partial<PlaceDraft>;
}

/** An unsaved form that an alert has covered. It outlives its page, which the alert may close. */
export const useWaitingDraft = create<{ waiting: WaitingDraft | null }>(() => ({ waiting: null }));

export function setWaitingDraft(waiting: WaitingDraft | null): void {
  useWaitingDraft.setState({ waiting });
}
