import type { Line, Words } from '@storm-alert/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, TextProps, ViewStyle } from 'react-native';

import { face, useColours, type Colours } from '../../theme/index.ts';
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

/** The level of what the headline names. Only an all-clear gets a tick. */
export function MoodMark({ words, size }: { words: Words; size: number }): ReactElement {
  const { mood, level } = words;
  if (level) return <LevelBadge level={level} size={size} />;
  if (mood === 'watch') return <Icon name="alert-circle" size={size} tone="warning" />;
  const name = mood === 'clear' ? 'checkmark-circle-outline' : 'help-circle-outline';
  return <Icon name={name} size={size} tone="secondary" />;
}

const LOUD = { fontFamily: face.semibold };

/** A line about a storm worse than the headline's is as loud as the headline. */
export function OutlookLine({
  line,
  words,
  style,
  ...text
}: TextProps & { line: Line; words: Words; kind?: 'body' | 'caption' }): ReactElement {
  const tones = tonesOf(words);
  const loud = words.mood === 'threat' && (line.level ?? 0) > words.level!;
  return (
    <AppText
      kind="caption"
      {...text}
      tone={loud ? tones.strong : tones.soft}
      style={[loud && LOUD, style]}
    >
      {line.text}
    </AppText>
  );
}
