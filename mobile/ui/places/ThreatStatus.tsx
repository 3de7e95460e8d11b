import type { Target } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOutlook } from '../../state/radar/useOutlook.ts';
import { Copy } from '../Copy.tsx';
import { useOutlookText } from '../map/outlookText.ts';
import { ThreatCard } from '../ThreatCard.tsx';

export function ThreatStatus({ lat, lon, radiusKm }: Target): ReactElement {
  const outlook = useOutlook(useMemo(() => ({ lat, lon, radiusKm }), [lat, lon, radiusKm]));
  const { headline, detail } = useOutlookText(outlook);
  if (outlook.threat) {
    return <ThreatCard level={outlook.threat.cell.intensity} headline={headline} detail={detail} />;
  }
  return (
    <View>
      <Copy kind="label" tone="body">
        {headline}
      </Copy>
      {detail && <Copy kind="caption">{detail}</Copy>}
    </View>
  );
}
