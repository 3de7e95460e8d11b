import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedPlace } from '../../core/stored/schema.ts';
import { deletePlace, savePlace } from '../../state/device/places.ts';
import { sync, useSyncState } from '../../state/device/sync.ts';
import { corner, gap, themedStyles } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Confirm } from '../kit/Confirm.tsx';
import { IconButton } from '../kit/IconButton.tsx';
import { Toggle } from '../kit/Toggle.tsx';
import { SyncMark } from './SyncMark.tsx';
import { ThreatStatus } from './ThreatStatus.tsx';
import { Whereabouts } from './Whereabouts.tsx';

export const PlaceRow = memo(function PlaceRow({ place }: { place: SavedPlace }): ReactElement {
  const { id, name, lat, lon, radiusKm, alertsOn } = place;
  const syncState = useSyncState(id);
  const { t } = useTranslation();
  const styles = useStyles();
  const [deleting, setDeleting] = useState(false);
  return (
    <View testID="place-row" style={styles.row}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText kind="value" style={styles.name}>
            {name}
          </AppText>
          <Whereabouts lat={lat} lon={lon} />
        </View>
        <Toggle
          label={t('places.alertsFor', { name })}
          on={alertsOn}
          onChange={(on) => savePlace(id, { name, lat, lon, radiusKm, alertsOn: on })}
        />
      </View>
      <ThreatStatus id={id} lat={lat} lon={lon} radiusKm={radiusKm} />
      <View style={styles.foot}>
        <View style={styles.facts}>
          <AppText kind="label" tone="accentText" style={styles.chip}>
            {t('common.km', { km: radiusKm })}
          </AppText>
          <SyncMark subject={id} />
          {!alertsOn && <AppText kind="caption">{t('places.alertsOff')}</AppText>}
        </View>
        {syncState === 'failed' && (
          <IconButton icon="refresh" label={t('common.retry')} onPress={sync} />
        )}
        <IconButton
          icon="create-outline"
          label={t('places.edit', { name })}
          onPress={() => router.navigate({ pathname: '/place', params: { id } })}
        />
        <IconButton
          icon="trash-outline"
          label={t('places.remove', { name })}
          onPress={() => setDeleting(true)}
        />
      </View>
      {deleting && (
        <Confirm
          title={t('places.confirmDelete.title', { name })}
          body={t('places.confirmDelete.body')}
          confirm={t('places.confirmDelete.confirm')}
          onConfirm={() => deletePlace(id)}
          onCancel={() => setDeleting(false)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { paddingHorizontal: gap.gutter, paddingVertical: gap.sm, gap: gap.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  words: { flex: 1, paddingVertical: gap.xs },
  name: { fontSize: 18, lineHeight: 23 },
  foot: { flexDirection: 'row', alignItems: 'center', marginRight: -gap.sm },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    rowGap: gap.xs,
  },
  chip: {
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: colours.accentWash,
  },
}));
