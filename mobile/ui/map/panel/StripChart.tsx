import { memo, type ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Bar, Strip } from '../../../core/outlook/strip.ts';
import { shareOf, STOP_MINUTES } from '../../../core/timeline/axis.ts';
import { useColours, useScheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';
import { AXIS_INSET } from '../metrics.ts';

export const CHART_HEIGHT = 24;
const BAR_HEIGHT: Record<Bar['level'], number> = { dry: 2, rain: 6, 1: 10, 2: 14, 3: 18, 4: 22 };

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

/** A bar for each stop, and a line where observation ends. */
export const StripChart = memo(function StripChart({
  bars,
  width,
}: {
  bars: Strip['bars'];
  width: number;
}): ReactElement {
  const { faint } = useColours();
  const axisWidth = width - 2 * AXIS_INSET;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Line
        x1={width / 2}
        x2={width / 2}
        y1={0}
        y2={CHART_HEIGHT}
        stroke={faint}
        strokeDasharray="2 3"
      />
      {bars.map(
        (bar, at) =>
          bar && (
            <Column
              key={at}
              bar={bar}
              x={AXIS_INSET + shareOf(STOP_MINUTES[at]!) * axisWidth}
              width={(0.72 * axisWidth) / STOP_MINUTES.length}
            />
          ),
      )}
    </Svg>
  );
});
