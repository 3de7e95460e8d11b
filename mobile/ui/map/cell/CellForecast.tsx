import { approachWords, clockAhead, type Course, type Sky } from '@storm-alert/domain';
import { townName } from '@storm-alert/domain/towns';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { placesOnSheet, townsOnPath } from '../../../core/outlook/cellReport.ts';
import { useReader } from '../../../state/radar/useOutlook.ts';
import { useWatched } from '../../../state/radar/useWatched.ts';
import { corner, gap, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { Fact } from './Fact.tsx';

/** Where a cell goes from the latest observation: the reader's places, then towns. */
export const CellForecast = memo(function CellForecast(props: {
  sky: Sky;
  course: Course;
}): ReactElement {
  const { sky, course } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const reader = useReader();
  const places = useWatched();
  const listed = useMemo(() => placesOnSheet(sky, course, places), [sky, course, places]);
  const towns = useMemo(() => townsOnPath(sky, course), [sky, course]);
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
      <View testID="towns-on-path" style={styles.towns}>
        <AppText kind="caption">{t(towns.length > 0 ? 'cell.towns' : 'cell.noTowns')}</AppText>
        {towns.map(({ town, fromMs }) => (
          <View key={`${town.name} ${town.province}`} accessible style={styles.town}>
            <AppText kind="caption" tone="body">
              {townName(town, reader.language)}
            </AppText>
            <AppText kind="label" style={styles.townTime}>
              {clockAhead(fromMs, reader) ?? t('time.present')}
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
