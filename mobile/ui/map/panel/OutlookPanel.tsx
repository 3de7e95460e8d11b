import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPOT_ID, threatElsewhere, type Report } from '../../../core/outlook/report.ts';
import { showOnMap } from '../../../state/radar/showOnMap.ts';
import { useReports } from '../../../state/radar/useWatched.ts';
import { corner, depth, themedStyles } from '../../../theme/index.ts';
import { AreaOutlook } from './AreaOutlook.tsx';
import { BarButton } from './BarButton.tsx';
import { Bulletin } from './Bulletin.tsx';
import { PlaceChooser, ThreatChip } from './PlaceChooser.tsx';
import { PlaceStrip } from './PlaceStrip.tsx';
import { SpotButtons } from './SpotButtons.tsx';
import { WhatToDo } from './WhatToDo.tsx';

function PlaceOutlook({ reports, chosen }: { reports: Report[]; chosen: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const { place, words } = chosen;
  const tapped = place.id === SPOT_ID;
  const elsewhere = !tapped && threatElsewhere(reports, chosen);
  const showStorm = (): void =>
    showOnMap({ watchedId: tapped ? null : place.id, cellId: words.cellId });
  return (
    <>
      <Bulletin words={words} onPress={showStorm}>
        <PlaceChooser reports={reports} chosen={chosen} />
        <View style={styles.spacer} />
        {elsewhere && <ThreatChip report={elsewhere} beside={words} />}
        <BarButton
          words={words}
          icon={unfolded ? 'chevron-down' : 'chevron-up'}
          text={words.advice && !tapped && !elsewhere ? t('panel.whatToDo') : undefined}
          aria-label={t('panel.whatToDo')}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
        {tapped && <SpotButtons {...chosen} />}
      </Bulletin>
      {unfolded && <WhatToDo {...chosen} />}
      <PlaceStrip {...place} />
    </>
  );
}

/** The top of the panel: one place's next hour, or the area's. */
export function OutlookPanel(): ReactElement {
  const styles = useStyles();
  const { reports, chosen } = useReports();
  return (
    <View testID="outlook-panel" style={styles.panel}>
      {chosen ? <PlaceOutlook reports={reports} chosen={chosen} /> : <AreaOutlook />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: colours.card,
    boxShadow: depth.card,
  },
  spacer: { flex: 1, minWidth: 8, pointerEvents: 'none' },
}));
