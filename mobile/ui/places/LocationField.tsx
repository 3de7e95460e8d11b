import type { Point, RadiusKm } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PointError } from '../../core/places/placeForm.ts';
import { useLanguage } from '../../state/device/language.ts';
import { AppText } from '../kit/AppText.tsx';
import { Card, CardBody } from '../kit/Card.tsx';
import { FieldError } from '../kit/Field.tsx';
import { MapFrame } from '../kit/MapFrame.tsx';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { TownSearch } from './TownSearch.tsx';

interface Props {
  point: Point | null;
  radiusKm: RadiusKm;
  error?: PointError;
  /** With the town's name when the point comes from the search. */
  onChange: (point: Point, town?: string) => void;
}

export function LocationField({ point, radiusKm, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const place = useMemo(() => point && { ...point, radiusKm }, [point, radiusKm]);
  return (
    <Card label={t('form.location')}>
      <CardBody>
        <TownSearch
          onChoose={(town) => onChange({ lat: town.lat, lon: town.lon }, townName(town, language))}
        />
        <MapFrame>
          <PlaceMap testID="place-map" place={place} onPick={(picked) => onChange(picked)} />
        </MapFrame>
        {error ? (
          <FieldError>{t(`form.pointError.${error}`)}</FieldError>
        ) : (
          <AppText kind="caption">
            {point ? `${point.lat.toFixed(4)}°, ${point.lon.toFixed(4)}°` : t('form.pickHint')}
          </AppText>
        )}
      </CardBody>
    </Card>
  );
}
