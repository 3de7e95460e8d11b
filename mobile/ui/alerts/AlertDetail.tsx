import { PHRASES } from '@storm-alert/domain';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spellsOf } from '../../core/outlook/history.ts';
import { cellToShow, placeOf, reportOf } from '../../core/outlook/report.ts';
import { hasExpired } from '../../core/push/voiceLine.ts';
import { useServerNow } from '../../state/clock.ts';
import { isNotKept, useAlert, useAlertHistory } from '../../state/push/alerts.ts';
import { hearAlert } from '../../state/push/heardAlerts.ts';
import { showOnMap } from '../../state/radar/showOnMap.ts';
import { useKnowledge } from '../../state/radar/useOutlook.ts';
import { useWatched } from '../../state/radar/useWatched.ts';
import { Card } from '../kit/Card.tsx';
import { Intro } from '../kit/Intro.tsx';
import { MapFrame } from '../kit/MapFrame.tsx';
import { Notice } from '../kit/Notice.tsx';
import { StackPage } from '../kit/Page.tsx';
import { PillButton } from '../kit/PillButton.tsx';
import { ButtonRow } from '../kit/Row.tsx';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { AlertFacts } from './AlertFacts.tsx';
import { PlaceNow } from './PlaceNow.tsx';
import { SpellRows, usePlaceNameOf } from './SpellRows.tsx';
import { Unanswered } from './Unanswered.tsx';

const LISTED_SPELLS = 3;

function IssuedMap({ alert, detail }: ReturnType<typeof useAlert>): ReactElement | null {
  const { t } = useTranslation();
  const { data, error } = detail;
  if (data?.place) {
    return (
      <MapFrame>
        <PlaceMap testID="alert-map" place={data.place} cell={data.cell ?? undefined} />
      </MapFrame>
    );
  }
  if (data || alert?.erased || isNotKept(error)) {
    const message = t(data || alert?.erased ? 'alert.erased' : 'alert.missing');
    return <Notice quiet icon="information-circle-outline" message={message} />;
  }
  return <Unanswered query={detail} message={t(alert ? 'alert.noMap' : 'alert.unreachable')} />;
}

function OtherAlerts({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const spells = spellsOf(useAlertHistory().data?.filter((other) => other.id !== id) ?? []);
  if (spells.length === 0) return null;
  return (
    <Card label={t('alert.history')}>
      {spells.slice(0, LISTED_SPELLS).map((spell) => (
        <SpellRows key={spell.at(-1)!.id} spell={spell} />
      ))}
      {spells.length > LISTED_SPELLS && (
        <ButtonRow label={t('alert.all')} onPress={() => router.push('/history')} />
      )}
    </Card>
  );
}

/** The place's outlook now, and below it the alert as it was issued. */
export function AlertDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow();
  const knowledge = useKnowledge();
  const watched = useWatched();
  const nameOf = usePlaceNameOf();
  const { alert, detail } = useAlert(id);

  // Opened from the history, it may be newer than the radar too.
  useEffect(() => {
    if (detail.data) hearAlert(detail.data);
  }, [detail.data]);

  if (alert?.test) {
    const { testTitle, testBody } = PHRASES[knowledge.reader.language].alert;
    return (
      <StackPage title={testTitle}>
        <Intro icon="checkmark-circle-outline" body={testBody} />
      </StackPage>
    );
  }

  const place = alert && placeOf(alert, watched, detail.data?.place, nowMs);
  const report = place && reportOf(knowledge, place);
  const map = <IssuedMap alert={alert} detail={detail} />;
  const seeRadar = (): void =>
    showOnMap(alert && report && { watchedId: report.place.id, cellId: cellToShow(alert, report) });
  return (
    <StackPage
      title={alert ? nameOf(alert) : t('alert.title')}
      footer={<PillButton label={t('alert.liveMap')} onPress={seeRadar} />}
    >
      {alert && hasExpired(alert, nowMs) && (
        <Notice icon="time-outline" message={t('alert.expired')} />
      )}
      {report && <PlaceNow words={report.words} />}
      {alert ? <AlertFacts alert={alert}>{map}</AlertFacts> : map}
      <OtherAlerts id={id} />
    </StackPage>
  );
}
