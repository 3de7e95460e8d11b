import { MINUTE_MS, SLOT_MS, type Credit } from '@storm-alert/domain';

import type { FeedChoice } from './feed.ts';

const LIVE_CREDITS: Credit[] = [
  { name: 'Radar-DPC', licence: 'CC BY-SA 4.0', url: 'https://radar.protezionecivile.it' },
  { name: 'Arpa Piemonte', licence: 'Licence not stated', url: 'https://www.arpa.piemonte.it' },
  { name: 'EUMETNET OPERA', licence: 'CC BY 4.0', url: 'https://www.eumetnet.eu' },
  {
    name: 'MeteoHub, Agenzia ItaliaMeteo',
    licence: 'CC BY',
    url: 'https://meteohub.agenziaitaliameteo.it',
  },
  { name: 'EUMETNET E-SOH', licence: 'CC BY 4.0', url: 'https://observations.meteogate.eu' },
];

export function creditsOf({ mode }: FeedChoice): Credit[] {
  return mode === 'live' ? LIVE_CREDITS : [];
}

/** How long after a frame's own time the next one is normally published. */
export function nextFrameAfterMs(choice: FeedChoice): number {
  if (choice.mode === 'replay' && choice.paceSeconds) return choice.paceSeconds * 1000;
  // The national composite comes about 7.5 minutes late; phones start asking a little before.
  return SLOT_MS + (choice.mode === 'live' ? 7 * MINUTE_MS : 0);
}
