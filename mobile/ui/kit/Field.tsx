import type { ComponentProps, ReactElement } from 'react';
import { HelperText, TextInput } from 'react-native-paper';

import { corner, themedStyles, TOUCH_SIZE, typeScale } from '../../theme/index.ts';
import type { IconName } from './Icon.tsx';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'label'> {
  /** Its accessible name. The page shows the label, above the field. */
  label: string;
  icon?: IconName;
  /** A button at the field's end. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** Paper's text input, on an inset. */
export function Field({ label, icon, action, ...input }: Props): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      {...input}
      mode="outlined"
      dense
      accessibilityLabel={label}
      left={icon && <TextInput.Icon aria-hidden tabIndex={-1} icon={icon} size={18} />}
      right={
        action && (
          <TextInput.Icon
            icon={action.icon}
            size={20}
            accessibilityLabel={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )
      }
      outlineStyle={styles.outline}
      style={styles.input}
    />
  );
}

export function FieldError({ children }: { children: string }): ReactElement {
  return (
    <HelperText role="alert" type="error" padding="none" style={useStyles().error}>
      {children}
    </HelperText>
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    height: TOUCH_SIZE + 2,
    fontSize: typeScale.body.fontSize,
    backgroundColor: colours.inset,
  },
  error: { ...typeScale.label, paddingVertical: 0 },
  outline: { borderRadius: corner.field },
  action: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: corner.pill },
}));
