import { clockTime } from '@storm-alert/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasFailed } from '../../core/radar/run.ts';
import { useLanguage } from '../../state/device/language.ts';
import { useOnline } from '../../state/platform/connection.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useListingStatus } from '../../state/radar/useListing.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import { gap, TOUCH_SIZE } from '../../theme/index.ts';
import { showToast } from '../kit/Toast.tsx';
import { Capsule } from './Capsule.tsx';

/** One toast for each spell of failures. Offline, the banner has said it already. */
function useFailureToast(reachable: boolean): void {
  const message = useTranslation().t('tilesFailed');
  const failing = useTimeline(({ run, incoming }) =>
    [run, incoming].some((held) => held?.frames.some(hasFailed)),
  );
  useEffect(() => {
    if (failing && reachable) showToast(message);
  }, [failing, reachable, message]);
}

function Notices(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const status = useListingStatus();
  const { latestMs, freshness, mode } = useRadar();
  useFailureToast(online && status === 'listed');

  if (latestMs === null) {
    if (!online)
      return <Capsule warning icon="cloud-offline-outline" text={t('header.offlineEmpty')} />;
    if (status === 'unreachable')
      return <Capsule warning icon="cloud-offline-outline" text={t('header.unreachableEmpty')} />;
    if (status === 'empty')
      return <Capsule warning icon="warning-outline" text={t('header.empty')} />;
    return <Capsule text={t('header.waiting')} />;
  }

  const time = clockTime(latestMs);
  const late = freshness !== 'fresh';
  const date = (): string =>
    new Date(latestMs).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
      dateStyle: 'medium',
    });
  return (
    <>
      <Capsule
        testID="updated"
        warning={late}
        icon={late ? 'time-outline' : undefined}
        text={t('header.updated', { time })}
        spoken={late ? t('header.late', { time }) : undefined}
      />
      {(!online || status === 'unreachable') && (
        <Capsule
          warning
          icon="cloud-offline-outline"
          text={t(online ? 'header.unreachable' : 'header.offline', { time })}
        />
      )}
      {freshness === 'outdated' && (
        <Capsule warning icon="warning-outline" text={t('header.outdated')} />
      )}
      {mode === 'stand-in' && <Capsule icon="flask-outline" text={t('header.simulated')} />}
      {mode === 'replay' && (
        <Capsule icon="film-outline" text={t('header.replay', { date: date() })} />
      )}
    </>
  );
}

/** How old the radar is, and anything else that limits what the Map can be trusted for. */
export function StatusHeader({ top }: { top: number }): ReactElement {
  return (
    <View style={[styles.header, { top }]}>
      <Notices />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: gap.float,
    right: gap.float + TOUCH_SIZE + gap.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gap.xs + 2,
    pointerEvents: 'none',
  },
});
