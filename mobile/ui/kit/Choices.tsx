import type { ReactElement } from 'react';

import { Card } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { ButtonRow } from './Row.tsx';

interface Props<T> {
  label: string;
  options: { value: T; label: string; hint?: string; icon?: IconName | ReactElement }[];
  value: T;
  onChange: (value: T) => void;
}

/** A card of rows, one of which is chosen. */
export function Choices<T extends string | number>(props: Props<T>): ReactElement {
  return (
    <Card role="radiogroup" label={props.label}>
      {props.options.map(({ value, ...words }) => {
        const chosen = value === props.value;
        return (
          <ButtonRow
            key={value}
            {...words}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
          >
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={chosen ? 'accentText' : 'secondary'}
            />
          </ButtonRow>
        );
      })}
    </Card>
  );
}
