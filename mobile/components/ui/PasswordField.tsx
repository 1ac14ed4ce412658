import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './IconButton';
import { FormField } from './TextField';

/** A `FormField` that hides its text, with a button to show it. */
export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
