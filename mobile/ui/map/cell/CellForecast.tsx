import { arrivalWords, startClock, type RoundTrip, type Sky } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { arrivalsOf, townsOnPath } from '../../../core/outlook/cellReport.ts';
import { useReader } from '../../../state/radar/useOutlook.ts';
import { useChosenPlace, useWatched } from '../../../state/radar/useWatched.ts';
import { corner, gap, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { Fact } from './Fact.tsx';

/** Where a cell goes from the latest observation: the reader's places, then towns. */
export const CellForecast = memo(function CellForecast(props: {
  sky: Sky;
  trip: RoundTrip;
}): ReactElement {
  const { sky, trip } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const reader = useReader();
  const places = useWatched();
  const askedId = useChosenPlace()?.id;
  const arrivals = useMemo(
    () => arrivalsOf(sky, trip, places, askedId),
    [sky, trip, places, askedId],
  );
  const towns = useMemo(() => townsOnPath(sky, trip), [sky, trip]);
  return (
    <>
      {arrivals.map(({ place, passage, outlook }) => (
        <Fact
          key={place.id}
          testID="arrival"
          icon={
            passage.inRing ? (
              <Icon name="location" size={20} tone="accentText" />
            ) : (
              'location-outline'
            )
          }
          {...arrivalWords(passage, outlook, place.name ?? null, reader)}
        />
      ))}
      <View testID="towns-on-path" style={styles.towns}>
        <AppText kind="caption">{t(towns.length > 0 ? 'cell.towns' : 'cell.noTowns')}</AppText>
        {towns.map(({ town, fromMs }) => (
          <View key={`${town.name} ${town.province}`} accessible style={styles.town}>
            <AppText kind="caption" tone="body">
              {townName(town, reader.language)}
            </AppText>
            <AppText kind="label" style={styles.townTime}>
              {startClock(fromMs, reader) ?? t('time.present')}
            </AppText>
          </View>
        ))}
      </View>
      {places.length === 0 && <AppText kind="caption">{t('cell.noPlaces')}</AppText>}
    </>
  );
});

const useStyles = themedStyles((colours) => ({
  towns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.xs + 2 },
  town: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 1,
    paddingHorizontal: gap.sm + 2,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
    backgroundColor: colours.accentWash,
  },
  townTime: { fontSize: 12.5 },
}));
