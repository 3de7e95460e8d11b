import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useScheme, WHITE } from '../../theme/index.ts';
import { MAP_COLOURS } from '../../theme/mapColours.ts';

/** In reading order, two to a row. */
export const MARKS = [
  'observed',
  'forecast',
  'heading',
  'track',
  'trail',
  'ring',
  'threatened',
  'coverage',
] as const;
type Mark = (typeof MARKS)[number];

const [WIDTH, HEIGHT] = [32, 20];
const ARROWHEAD = 'M31 10 L22 5.5 L24.5 10 L22 14.5 Z';

/** A small likeness of one of the map's marks. */
export function LegendMark({ mark }: { mark: Mark }): ReactElement {
  const { ink, halo, accent, boundary, levels, outlines } = MAP_COLOURS[useScheme()].marks;
  const cell = { cy: 10, ry: 7, fill: levels[2], stroke: outlines[2], strokeWidth: 1.5 };
  const drawings: Record<Mark, ReactElement> = {
    observed: <Ellipse {...cell} cx={16} rx={12} />,
    forecast: <Ellipse {...cell} cx={16} rx={12} fillOpacity={0.55} strokeDasharray="3.5 2.5" />,
    heading: (
      <G>
        <Ellipse {...cell} cx={12} rx={9} />
        <Path d={ARROWHEAD} fill={ink} />
      </G>
    ),
    track: (
      <G>
        <Path d="M0 10 H25" stroke={ink} strokeWidth={2} />
        <Path d={ARROWHEAD} fill={ink} />
        {[6, 16].map((x) => (
          <Circle key={x} cx={x} cy={10} r={2.6} fill={halo} stroke={ink} strokeWidth={1.5} />
        ))}
      </G>
    ),
    trail: (
      <Path
        d="M3 10 H30"
        stroke={ink}
        strokeWidth={2.5}
        strokeDasharray="0.1 5"
        strokeLinecap="round"
      />
    ),
    threatened: (
      <G>
        <Path d="M16 20 C14 16 9 13 9 7.5 a7 7 0 0 1 14 0 C23 13 18 16 16 20 Z" fill={levels[3]} />
        <Path d="M17.3 3 L13.2 8.5 H15.7 L14.8 12.4 L18.8 6.8 H16.4 Z" fill={WHITE} />
      </G>
    ),
    ring: (
      <G>
        <Circle cx={16} cy={10} r={8.5} fill="none" stroke={accent} strokeWidth={1.6} />
        <Circle cx={16} cy={10} r={2.5} fill={accent} />
      </G>
    ),
    coverage: (
      <Path
        d="M3 13 Q10 3 16 10 T29 7"
        fill="none"
        stroke={boundary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    ),
  };
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      {drawings[mark]}
    </Svg>
  );
}
