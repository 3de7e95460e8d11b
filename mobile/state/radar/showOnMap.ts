import { router } from 'expo-router';

import { choose } from './mapChoices.ts';
import { dispatch } from './timelineStore.ts';

interface Subject {
  watchedId?: string | null;
  cellId?: string | null;
}

/**
 * From any screen: opens the Map on the latest radar, with the place and the cell framed together.
 * The cell is selected as soon as the radar holds it.
 */
export function showOnMap(subject: Subject = {}): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
  dispatch({ type: 'seek', minutes: 0 });
  choose({
    ...(subject.watchedId && { watchedId: subject.watchedId }),
    radarOn: true,
    legendOpen: false,
    cellId: null,
    aim: { kind: 'subject', ...subject },
  });
}
