import { approachWords, asOfLine, type Course, type Sky } from '@storm-alert/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { placesOnSheet } from '../../../core/outlook/cellReport.ts';
import { useReader } from '../../../state/radar/useOutlook.ts';
import { useWatched } from '../../../state/radar/useWatched.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { Fact } from './Fact.tsx';

/** What a cell's track means for the reader's places. */
export const CellForecast = memo(function CellForecast(props: {
  sky: Sky;
  course: Course;
}): ReactElement {
  const { sky, course } = props;
  const { t } = useTranslation();
  const reader = useReader();
  const places = useWatched();
  const listed = useMemo(() => placesOnSheet(sky, course, places), [sky, course, places]);
  const asOf = asOfLine(sky.observedMs, reader);
  return (
    <>
      {listed.map(({ place, approach }) => (
        <Fact
          key={place.id}
          testID="arrival"
          icon={
            approach.contactMs ? (
              <Icon name="location" size={20} tone="accentText" />
            ) : (
              'location-outline'
            )
          }
          {...approachWords(approach, place, reader)}
        />
      ))}
      {places.length === 0 && <AppText kind="caption">{t('cell.noPlaces')}</AppText>}
      {asOf && <AppText kind="caption">{asOf}</AppText>}
    </>
  );
});
