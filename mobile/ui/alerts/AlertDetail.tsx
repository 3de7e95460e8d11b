import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { placeOf, reportOf } from '../../core/outlook/report.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useServerNow } from '../../state/clock.ts';
import { useAlert } from '../../state/push/alerts.ts';
import { useHeardAlerts } from '../../state/push/heardAlerts.ts';
import { showOnMap } from '../../state/radar/showOnMap.ts';
import { useKnowledge } from '../../state/radar/useOutlook.ts';
import { useWatched } from '../../state/radar/useWatched.ts';
import { MapFrame } from '../kit/MapFrame.tsx';
import { Notice } from '../kit/Notice.tsx';
import { StackPage } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { Whereabouts } from '../places/Whereabouts.tsx';
import { AlertFacts } from './AlertFacts.tsx';
import { AlertList } from './AlertHistory.tsx';
import { placeNameOf } from './GroupRows.tsx';
import { PlaceNow } from './PlaceNow.tsx';
import { Unanswered } from './Unanswered.tsx';

function IssuedMap({ alert, detail }: ReturnType<typeof useAlert>): ReactElement | null {
  const { t } = useTranslation();
  const { data } = detail;
  const erased = alert?.erased || data?.erased;
  if (erased || data === null) {
    const message = t(erased ? 'alert.erased' : 'alert.missing');
    return <Notice quiet icon="information-circle-outline" message={message} />;
  }
  if (data?.place) {
    return (
      <>
        <MapFrame>
          <PlaceMap testID="alert-map" place={data.place} cell={data.cell ?? undefined} />
        </MapFrame>
        <Whereabouts {...data.place} />
      </>
    );
  }
  return <Unanswered query={detail} message={t(alert ? 'alert.noMap' : 'warnings.serverDown')} />;
}

/** The place's outlook now, and below it the alert as it was issued. */
export function AlertDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow();
  const knowledge = useKnowledge();
  const watched = useWatched();
  const { alert, detail } = useAlert(id);
  const others = useHeardAlerts().filter((other) => other.id !== id);
  const place = alert && placeOf(alert, watched, detail.data?.place, nowMs);
  const report = place && reportOf(knowledge, place);
  const map = <IssuedMap alert={alert} detail={detail} />;
  const seeRadar = (): void =>
    showOnMap(
      report ? { watchedId: report.place.id, cellId: report.words.cellId ?? alert.cellId } : {},
    );
  return (
    <StackPage
      title={alert ? placeNameOf(alert, t) : t('alert.title')}
      footer={<PillButton label={t('alert.liveMap')} onPress={seeRadar} />}
    >
      {alert && hasExpired(alert, nowMs) && (
        <Notice icon="time-outline" message={t('alert.expired')} />
      )}
      {report && <PlaceNow {...report} />}
      {alert ? <AlertFacts alert={alert}>{map}</AlertFacts> : map}
      {others.length > 0 && <AlertList label={t('alert.history')} alerts={others} />}
    </StackPage>
  );
}
