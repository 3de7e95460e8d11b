import { NOTABLE_CHANCE } from '@storm-alert/domain';
import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import type { Bar } from '../../../core/outlook/strip.ts';
import { shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useColours, useScheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';
import { AXIS_INSET } from '../metrics.ts';

export const CHART_HEIGHT = 26;
const HEIGHTS: Record<Bar['weather'], number> = {
  dry: 1.5,
  rain: 4,
  unknown: 10,
  2: 15,
  3: 20,
  4: 24,
};
/** A chance stands on the rain. Its height goes by the square root, so that 20% can be seen. */
const CHANCE = { base: 5.5, certainHeight: 19 };

/** A solid bar for the weather at each stop, and an outlined one for the chance of a storm. */
export const StripChart = memo(function StripChart(props: {
  bars: readonly (Bar | null)[];
  width: number;
}): ReactElement {
  const { accentFill, faint } = useColours();
  const { marks } = MAP_COLOURS[useScheme()];
  const fills = { ...marks.levels, rain: accentFill, dry: faint, unknown: faint };
  const axisWidth = props.width - 2 * AXIS_INSET;
  const width = (0.72 * axisWidth) / STOP_MINUTES.length;
  const box = (stop: number, height: number, base = 0): RectProps => ({
    x: AXIS_INSET + shareOf(STOP_MINUTES[stop]!) * axisWidth - width / 2,
    y: CHART_HEIGHT - height - base - 1,
    width,
    height,
    rx: Math.min(2.5, height / 2),
  });
  return (
    <Svg width={props.width} height={CHART_HEIGHT}>
      {props.bars.map((bar, stop) => {
        if (!bar) return null;
        const { weather, chance = 0 } = bar;
        return (
          <Fragment key={stop}>
            <Rect
              testID={`strip-${weather}`}
              {...box(stop, HEIGHTS[weather])}
              fill={fills[weather]}
              fillOpacity={weather === 'rain' || weather === 'unknown' ? 0.5 : 1}
            />
            {chance >= NOTABLE_CHANCE && (
              <Rect
                testID="strip-chance"
                {...box(stop, Math.sqrt(chance) * CHANCE.certainHeight, CHANCE.base)}
                fill={marks.chance}
                fillOpacity={0.25}
                stroke={marks.chance}
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
});
