import type { Place } from '@storm-alert/domain';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deletePlace, savePlace } from '../../state/places.ts';
import { sync } from '../../state/sync.ts';
import { corner, gap, themedStyles } from '../../theme/index.ts';
import { Confirm } from '../Confirm.tsx';
import { Copy } from '../Copy.tsx';
import { IconButton } from '../IconButton.tsx';
import { Toggle } from '../Toggle.tsx';
import { SyncMark } from './SyncMark.tsx';
import { ThreatStatus } from './ThreatStatus.tsx';

/** Takes the place's fields one by one, so that a change to another row leaves this one alone. */
export const PlaceRow = memo(function PlaceRow(place: Place): ReactElement {
  const { id, name, lat, lon, radiusKm, alertsOn, syncState } = place;
  const { t } = useTranslation();
  const styles = useStyles();
  const [deleting, setDeleting] = useState(false);
  return (
    <View testID="place-row" style={styles.row}>
      <View style={styles.line}>
        <Copy kind="value" style={styles.name}>
          {name}
        </Copy>
        <Toggle
          label={t('places.alertsFor', { name })}
          on={alertsOn}
          onChange={(on) => savePlace(id, { name, lat, lon, radiusKm, alertsOn: on })}
        />
      </View>
      <ThreatStatus lat={lat} lon={lon} radiusKm={radiusKm} />
      <View style={styles.foot}>
        <View style={styles.facts}>
          <Copy kind="label" tone="accentText" style={styles.chip}>
            {t('common.km', { km: radiusKm })}
          </Copy>
          <SyncMark state={syncState} />
          {!alertsOn && <Copy kind="caption">{t('places.alertsOff')}</Copy>}
        </View>
        {syncState === 'failed' && (
          <IconButton glyph="refresh" label={t('common.retry')} onPress={sync} />
        )}
        <IconButton
          glyph="create-outline"
          label={t('places.edit', { name })}
          onPress={() => router.push({ pathname: '/place', params: { id } })}
        />
        <IconButton
          glyph="trash-outline"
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
  name: { flex: 1, fontSize: 18, lineHeight: 23 },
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
