import type { Target } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOutlook } from '../../state/radar/useOutlook.ts';
import { AppText } from '../kit/AppText.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';
import { useOutlookText } from '../outlook/outlookText.ts';

export function ThreatStatus({ lat, lon, radiusKm }: Target): ReactElement {
  const outlook = useOutlook(useMemo(() => ({ lat, lon, radiusKm }), [lat, lon, radiusKm]));
  const { headline, detail } = useOutlookText(outlook);
  if (outlook.threat) {
    return (
      <OutlookCard
        where="row"
        threat
        level={outlook.threat.cell.intensity}
        headline={headline}
        detail={detail}
      />
    );
  }
  return (
    <View>
      <AppText kind="label" tone="body">
        {headline}
      </AppText>
      {detail && <AppText kind="caption">{detail}</AppText>}
    </View>
  );
}
