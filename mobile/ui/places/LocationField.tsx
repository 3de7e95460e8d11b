import { isInCoverage, type Point, type RadiusKm } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointError } from '../../core/places/placeForm.ts';
import { AppText } from '../kit/AppText.tsx';
import { Card, CardBody } from '../kit/Card.tsx';
import { FieldError } from '../kit/Field.tsx';
import { MapFrame } from '../kit/MapFrame.tsx';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { TownSearch, type TownSearchProps } from './TownSearch.tsx';
import { Whereabouts } from './Whereabouts.tsx';

interface Props {
  point: Point | null;
  radiusKm: RadiusKm;
  error?: PointError;
  search: TownSearchProps;
  onPick: (point: Point) => void;
}

export function LocationField({ point, radiusKm, error, search, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const place = useMemo(() => point && { ...point, radiusKm }, [point, radiusKm]);
  // A long press on the Map can bring a point from anywhere.
  const fault = point && !isInCoverage(point) ? 'outside' : error;
  const coverage = (
    <AppText kind="caption">{t('form.covered', { area: t('settings.coverage.body') })}</AppText>
  );
  return (
    <Card label={t('form.location')}>
      <CardBody>
        <TownSearch {...search} />
        {search.query !== '' && coverage}
        <MapFrame>
          <PlaceMap testID="place-map" place={place} onPick={onPick} />
        </MapFrame>
        {fault && <FieldError>{t(`form.pointError.${fault}`)}</FieldError>}
        {fault === 'outside' && coverage}
        {!fault && point && <Whereabouts {...point} />}
        {!fault && !point && <AppText kind="caption">{t('form.pickHint')}</AppText>}
      </CardBody>
    </Card>
  );
}
