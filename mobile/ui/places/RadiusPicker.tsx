import { RADII_KM, type RadiusKm } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { corner, themedStyles } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';

interface Props {
  label: string;
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusPicker({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {RADII_KM.map((km) => (
        <TouchTarget
          key={km}
          role="radio"
          aria-checked={km === value}
          onPress={() => onChange(km)}
          style={[styles.segment, km === value && styles.chosen]}
        >
          <AppText kind="label" tone={km === value ? 'onAccent' : 'secondary'}>
            {t('common.km', { km })}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { flexDirection: 'row', borderRadius: corner.pill, backgroundColor: colours.inset },
  segment: { flex: 1, borderRadius: corner.pill },
  chosen: { backgroundColor: colours.accentText },
}));
