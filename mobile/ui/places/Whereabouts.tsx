import type { Point } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nearestTown } from '../../core/places/nearestTown.ts';
import { useLanguage } from '../../state/device/language.ts';
import { AppText } from '../kit/AppText.tsx';

/** Where a spot is, whatever its name says: "Asti (AT)" or "3 km from Asti (AT)". */
export function Whereabouts({ lat, lon }: Point): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nearest = useMemo(() => nearestTown({ lat, lon }), [lat, lon]);
  const town = `${townName(nearest.town, language)} (${nearest.town.province})`;
  const km = Math.round(nearest.distanceKm);
  return <AppText kind="caption">{km === 0 ? town : t('places.near', { km, town })}</AppText>;
}
