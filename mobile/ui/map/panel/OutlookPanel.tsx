import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { threatElsewhere, type Report } from '../../../core/outlook/report.ts';
import { choose, useMapChoices } from '../../../state/radar/mapChoices.ts';
import { showOnMap } from '../../../state/radar/showOnMap.ts';
import { useReports } from '../../../state/radar/useWatched.ts';
import { corner, depth, themedStyles } from '../../../theme/index.ts';
import { Icon } from '../../kit/Icon.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { tonesOf } from '../../outlook/parts.tsx';
import { AreaOutlook } from './AreaOutlook.tsx';
import { BAR_BUTTON, Bulletin } from './Bulletin.tsx';
import { PlaceChooser, ThreatChip } from './PlaceChooser.tsx';
import { PlaceStrip } from './PlaceStrip.tsx';

const FOLDING = Gesture.Race(
  Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => choose({ stripOpen: false })),
  Gesture.Fling()
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(() => choose({ stripOpen: true })),
);

function PlaceOutlook({ reports, chosen }: { reports: Report[]; chosen: Report }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stripOpen = useMapChoices((choices) => choices.stripOpen);
  const { place, words } = chosen;
  const elsewhere = threatElsewhere(reports, chosen);
  return (
    <>
      <GestureDetector gesture={FOLDING}>
        <View collapsable={false}>
          <Bulletin
            words={words}
            onPress={() => showOnMap({ watchedId: place.id, cellId: words.cellId })}
          >
            <PlaceChooser reports={reports} chosen={chosen} />
            <View style={styles.spacer} />
            {elsewhere && <ThreatChip report={elsewhere} beside={words} />}
            <TouchTarget
              aria-label={t(stripOpen ? 'panel.hideStrip' : 'panel.showStrip')}
              aria-expanded={stripOpen}
              onPress={() => choose({ stripOpen: !stripOpen })}
              style={BAR_BUTTON}
            >
              <Icon
                name={stripOpen ? 'chevron-down' : 'chevron-up'}
                size={20}
                tone={tonesOf(words).soft}
              />
            </TouchTarget>
          </Bulletin>
        </View>
      </GestureDetector>
      {stripOpen && <PlaceStrip target={place} outlook={chosen.outlook} />}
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
