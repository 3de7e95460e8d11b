import type { ReactElement } from 'react';

import { corner, gap, TOUCH_SIZE, typeScale, useColours, useScheme } from '../../theme/index.ts';
import type { TimeFieldProps } from './TimeField.tsx';

/** The phone's picker draws nothing in a browser, which has its own. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const colours = useColours();
  const style = {
    height: TOUCH_SIZE,
    padding: `0 ${gap.gutter}px`,
    border: 0,
    borderRadius: corner.pill,
    fontFamily: typeScale.label.fontFamily,
    fontSize: typeScale.label.fontSize,
    color: colours.accentText,
    background: colours.accentWash,
    colorScheme: useScheme(),
  };
  return (
    <input
      required
      type="time"
      aria-label={label}
      value={value}
      // A half-typed time reads as empty.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
