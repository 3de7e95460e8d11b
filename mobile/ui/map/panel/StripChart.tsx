import {
  clockTime,
  endClock,
  MINUTE_MS,
  slotOf,
  type Outlook,
  type Reader,
  type Span,
  type Target,
} from '@storm-alert/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { stripOf, type Bar } from '../../../core/outlook/strip.ts';
import { shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useReader } from '../../../state/radar/useOutlook.ts';
import { face, gap, useColours, useScheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';
import { AXIS_INSET } from '../metrics.ts';
import { useAxisFrames } from '../time/useStops.ts';

export const CHART_HEIGHT = 39;
const BAR_HEIGHT: Record<Bar['level'], number> = { dry: 2, rain: 6, 1: 10, 2: 15, 3: 19, 4: 23 };
const TEXT = { size: 11, baseline: 13, letter: 6 };

interface Label {
  x: number;
  text: string;
}

/** The clock times at the two ends of a spell, joined into one label where they would touch. */
function spellLabels(
  { fromMs, untilMs }: Span,
  horizonMs: number,
  xAt: (timeMs: number) => number,
  leftmost: number,
  reader: Reader,
): Label[] {
  const lastMs = Math.min(untilMs, horizonMs);
  const end = {
    x: xAt(lastMs),
    text: `${endClock(lastMs, reader)}${untilMs > horizonMs ? '+' : ''}`,
  };
  if (xAt(fromMs) - 3 * TEXT.letter < leftmost) return [end];
  const start = { x: xAt(fromMs), text: clockTime(slotOf(fromMs)) };
  return end.x - start.x > 7 * TEXT.letter
    ? [start, end]
    : [{ x: (start.x + end.x) / 2, text: `${start.text}–${end.text}` }];
}

function Column({ bar, x, width }: { bar: Bar; x: number; width: number }): ReactElement {
  const colours = useColours();
  const { levels } = MAP_COLOURS[useScheme()].marks;
  const { level, doubtful } = bar;
  const stormy = typeof level === 'number';
  const colour = stormy ? levels[level] : level === 'rain' ? colours.accentFill : colours.faint;
  // Where a storm may yet form, a calm forecast is an open box rather than a low bar.
  const empty = !stormy && doubtful;
  const height = empty ? BAR_HEIGHT[1] : BAR_HEIGHT[level];
  return (
    <Rect
      testID={`strip-level-${level}${doubtful ? '-doubtful' : ''}`}
      x={x - width / 2}
      y={CHART_HEIGHT - height - 1}
      width={width}
      height={height}
      rx={Math.min(2.5, height / 2)}
      fill={colour}
      fillOpacity={empty && level === 'dry' ? 0 : doubtful || level === 'rain' ? 0.35 : 1}
      stroke={doubtful ? colours.secondary : stormy ? colours.faint : 'none'}
      strokeWidth={0.75}
      strokeDasharray={doubtful ? '2 2' : undefined}
    />
  );
}

interface Props {
  target: Target;
  outlook: Outlook | null;
  width: number;
}

/** A bar for each stop, what the bars show, and when the storm starts and ends. */
export const StripChart = memo(function StripChart({
  target,
  outlook,
  width,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const reader = useReader();
  const { bars, spell } = stripOf(useAxisFrames(), target, outlook);
  const axisWidth = width - 2 * AXIS_INSET;
  const xOf = (minutes: number): number => AXIS_INSET + shareOf(minutes) * axisWidth;
  const caption = t('panel.within', { km: target.radiusKm });
  const labels =
    spell && outlook
      ? spellLabels(
          spell,
          outlook.sky.horizonMs,
          (timeMs) => xOf((timeMs - outlook.sky.observedMs) / MINUTE_MS),
          gap.gutter + caption.length * TEXT.letter,
          reader,
        )
      : [];
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Line
        x1={width / 2}
        x2={width / 2}
        y1={TEXT.baseline + 3}
        y2={CHART_HEIGHT}
        stroke={colours.faint}
        strokeDasharray="2 3"
      />
      {bars.map(
        (bar, at) =>
          bar && (
            <Column
              key={at}
              bar={bar}
              x={xOf(STOP_MINUTES[at]!)}
              width={(0.72 * axisWidth) / STOP_MINUTES.length}
            />
          ),
      )}
      <Text
        x={gap.gutter}
        y={TEXT.baseline}
        fontFamily={face.regular}
        fontSize={TEXT.size}
        fill={colours.secondary}
      >
        {caption}
      </Text>
      {labels.map(({ x, text }, at) => (
        <Text
          key={at}
          testID="strip-time"
          x={Math.min(x, width - gap.sm - (text.length * TEXT.letter) / 2)}
          y={TEXT.baseline}
          textAnchor="middle"
          fontFamily={face.semibold}
          fontSize={TEXT.size}
          fill={colours.heading}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
