import { PHRASES, type Outlook, type Target } from '@storm-alert/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { spellTimes, stripOf } from '../../../core/outlook/strip.ts';
import { minutesAt, shareOf } from '../../../core/timeline/axis.ts';
import { useReader } from '../../../state/radar/useOutlook.ts';
import { corner, gap, MAP_TEXT_SCALE, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { AXIS_INSET } from '../metrics.ts';
import { grab, release, scrub } from '../time/scrub.ts';
import { useAxisFrames, useShownMinutes } from '../time/useStops.ts';
import { useSize } from '../useSize.ts';
import { CHART_HEIGHT, StripChart } from './StripChart.tsx';

const SMALL = { fontSize: 11.5, lineHeight: 13 };

function Cursor(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      <View style={[styles.cursor, { left: `${shareOf(useShownMinutes()) * 100}%` }]} />
    </View>
  );
}

/** The strongest cell within a place's radius at each stop. The slider is its accessible twin. */
export function PlaceStrip({
  target,
  outlook,
}: {
  target: Target;
  outlook: Outlook | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reader = useReader();
  const frames = useAxisFrames();
  const { lat, lon, radiusKm: km } = target;
  const { bars, spell } = useMemo(
    () => stripOf(frames, { lat, lon, radiusKm: km }, outlook),
    [frames, lat, lon, km, outlook],
  );
  const storm = outlook?.lead && PHRASES[reader.language].name[outlook.lead.cell.intensity];
  const [size, onLayout] = useSize();
  const seek = ({ nativeEvent }: GestureResponderEvent): void => {
    if (size)
      scrub({
        type: 'seek',
        minutes: minutesAt((nativeEvent.locationX - AXIS_INSET) / (size.width - 2 * AXIS_INSET)),
      });
  };
  return (
    <View style={styles.strip} onLayout={onLayout} aria-hidden>
      <AppText
        kind="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAP_TEXT_SCALE}
        style={styles.caption}
      >
        {storm ? t('panel.spell', { storm, km }) : t('panel.within', { km })}
        {outlook && spell && (
          <AppText
            testID="strip-times"
            kind="label"
            maxFontSizeMultiplier={MAP_TEXT_SCALE}
            style={styles.small}
          >
            {spellTimes(spell, outlook.sky, reader)}
          </AppText>
        )}
      </AppText>
      <Cursor />
      <View style={styles.chart}>{size && <StripChart bars={bars} width={size.width} />}</View>
      <View
        testID="place-strip"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          grab();
          seek(event);
        }}
        onResponderMove={seek}
        onResponderRelease={release}
        onResponderTerminate={release}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { userSelect: 'none' },
  caption: { ...SMALL, paddingTop: 2, paddingHorizontal: gap.gutter },
  small: SMALL,
  chart: { height: CHART_HEIGHT },
  axis: {
    position: 'absolute',
    height: CHART_HEIGHT,
    bottom: 0,
    left: AXIS_INSET,
    right: AXIS_INSET,
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 16,
    marginLeft: -8,
    borderRadius: corner.field / 2,
    backgroundColor: colours.accentWash,
  },
}));
