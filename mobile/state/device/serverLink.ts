import { useEffect } from 'react';

import { withCheckIn } from '../../core/stored/edits.ts';
import { useOnline } from '../platform/connection.ts';
import { useInForeground } from '../platform/foreground.ts';
import { readLocationAccess } from '../position/locationAccess.ts';
import { readNotificationAccess } from '../push/access.ts';
import { pushChannel } from '../push/channel';
import { adoptToken, refreshToken } from '../push/token.ts';
import { useLanguage } from './language.ts';
import { commit } from './sync.ts';

/** Catches up with the system and the server at launch, on resume and on reconnection. */
export function useServerLink(): void {
  const inForeground = useInForeground();
  const online = useOnline();
  const language = useLanguage();

  useEffect(() => pushChannel.onTokenChange(adoptToken), []);

  useEffect(() => {
    if (!inForeground) return;
    void readNotificationAccess();
    void readLocationAccess();
  }, [inForeground]);

  useEffect(() => {
    // Registering again gives the server the phone's clock and zone, which night mode needs.
    if (inForeground && online) void commit(withCheckIn);
  }, [inForeground, online]);

  useEffect(() => {
    if (inForeground) void refreshToken();
    // The language is here for the names of Android's channels.
  }, [inForeground, online, language]);
}
