import { mainThreat, type Point } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSettings } from '../../../state/device/settings.ts';
import { choose, useMapChoices } from '../../../state/radar/mapChoices.ts';
import { useOutlook } from '../../../state/radar/useOutlook.ts';
import { useRadar } from '../../../state/radar/useRadar.ts';
import { useWatched, type Watched } from '../../../state/radar/useWatched.ts';
import { corner, depth, gap, themedStyles } from '../../../theme/index.ts';
import { Icon } from '../../kit/Icon.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { OutlookCard } from '../../outlook/OutlookCard.tsx';
import { useOutlookText } from '../../outlook/outlookText.ts';
import { AreaCard } from './AreaCard.tsx';
import { PlaceChooser } from './PlaceChooser.tsx';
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

/** The reader's choice or, until there is one, a place that is threatened, or else the first. */
function useChosen(watched: Watched[]): Watched | undefined {
  const watchedId = useMapChoices((choices) => choices.watchedId);
  const { courses } = useRadar();
  const { minIntensity } = useSettings();
  return useMemo(() => {
    const threatened = (place: Watched): boolean =>
      (mainThreat(courses ?? [], place, minIntensity)?.cell.intensity ?? 0) >= minIntensity;
    return watched.find(({ id }) => id === watchedId) ?? watched.find(threatened) ?? watched[0];
  }, [watched, watchedId, courses, minIntensity]);
}

function PlaceOutlook(props: {
  watched: Watched[];
  chosen: Watched;
  onChoose: (point: Point) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stripOpen = useMapChoices((choices) => choices.stripOpen);
  const outlook = useOutlook(props.chosen);
  const text = useOutlookText(outlook);
  const cell = outlook.threat?.cell;
  const onChoose = (place: Watched): void => {
    choose({ watchedId: place.id });
    props.onChoose(place);
  };
  return (
    <>
      <GestureDetector gesture={FOLDING}>
        <View collapsable={false}>
          <View style={styles.head}>
            <View style={styles.chooser}>
              <PlaceChooser {...props} onChoose={onChoose} />
            </View>
            <TouchTarget
              aria-label={t(stripOpen ? 'panel.hideStrip' : 'panel.showStrip')}
              aria-expanded={stripOpen}
              onPress={() => choose({ stripOpen: !stripOpen })}
            >
              <Icon name={stripOpen ? 'chevron-down' : 'chevron-up'} size={20} tone="secondary" />
            </TouchTarget>
          </View>
          <OutlookCard
            {...text}
            where="panel"
            level={cell?.intensity}
            onShowCell={cell && (() => choose({ cellId: cell.id }))}
            threat={!!cell && cell.intensity > 1}
            icon={outlook.kind === 'clear' ? 'checkmark-circle-outline' : undefined}
          />
        </View>
      </GestureDetector>
      {stripOpen && <PlaceStrip target={props.chosen} />}
    </>
  );
}

/** The top of the panel: one place's next hour, or the area's. */
export function OutlookPanel({ onChoose }: { onChoose: (point: Point) => void }): ReactElement {
  const styles = useStyles();
  const watched = useWatched();
  const chosen = useChosen(watched);
  return (
    <View style={[styles.panel, !chosen && styles.padded]}>
      {chosen ? (
        <PlaceOutlook watched={watched} chosen={chosen} onChoose={onChoose} />
      ) : (
        <AreaCard />
      )}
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
  padded: { paddingTop: gap.md },
  head: { flexDirection: 'row', paddingLeft: gap.lg, paddingRight: gap.sm },
  chooser: { flex: 1 },
}));
