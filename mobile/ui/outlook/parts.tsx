import { HAIL_LEVEL, type Words } from '@storm-alert/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, TextProps, ViewStyle } from 'react-native';

import { face, useColours, type Colours } from '../../theme/index.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon } from '../kit/Icon.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';

export function tonesOf({ mood }: Words): Record<'strong' | 'soft', keyof Colours> {
  return mood === 'threat'
    ? { strong: 'onThreat', soft: 'onThreatSecondary' }
    : { strong: 'heading', soft: 'secondary' };
}

/** Navy under a threat, and `calm` otherwise. */
export function MoodFill(
  props: PropsWithChildren<{ words: Words; calm: keyof Colours; style: StyleProp<ViewStyle> }>,
): ReactElement {
  const colours = useColours();
  const calm = colours[props.calm];
  return (
    <LinearGradient
      colors={props.words.mood === 'threat' ? [colours.threatFrom, colours.threatTo] : [calm, calm]}
      style={props.style}
    >
      {props.children}
    </LinearGradient>
  );
}

/** The level of what the headline names. Only an all-clear from fresh radar gets a tick. */
export function MoodMark({ words, size }: { words: Words; size: number }): ReactElement {
  const { mood, level, asOf } = words;
  if (level) return <LevelBadge level={level} size={size} />;
  if (mood === 'watch') return <Icon name="alert-circle" size={size} tone="warning" />;
  const calm = asOf ? 'time-outline' : 'checkmark-circle-outline';
  return (
    <Icon name={mood === 'clear' ? calm : 'help-circle-outline'} size={size} tone="secondary" />
  );
}

const LOUD = { fontFamily: face.semibold };
/** On navy, the forecast has the colour of the map's zones of chance. */
const FORECAST_ON_NAVY = { color: MAP_COLOURS.dark.marks.chance };

interface LinesProps extends TextProps {
  words: Words;
  large?: boolean;
}

/** All that stands under a headline. The forecast is loud, and so is hail. */
export function OutlookLines({ words, large, style, ...text }: LinesProps): ReactElement[] {
  const { mood, lines, eta, asOf } = words;
  const notes = [eta, asOf].flatMap((note) => (note ? [{ text: note, level: undefined }] : []));
  const forecastStyle = [{ width: '100%' } as const, mood === 'threat' && FORECAST_ON_NAVY];
  return [...lines, ...notes].map((line) => {
    const forecast = line === lines[0];
    const loud = forecast ? mood !== 'clear' : line.level === HAIL_LEVEL;
    return (
      <AppText
        key={line.text}
        testID="outlook-line"
        kind={large ? 'body' : loud && forecast ? 'label' : 'caption'}
        tone={tonesOf(words)[loud ? 'strong' : 'soft']}
        style={[loud && LOUD, forecast && forecastStyle, style]}
        {...text}
      >
        {line.text}
      </AppText>
    );
  });
}
