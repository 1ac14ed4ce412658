import { countCharacters, tidyParagraphs } from '@voicematch/protocol';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, space, typeScale } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { SheetInput } from '../../platform/SheetInput';
import { FieldError } from './FieldError';
import { InSheet } from './Sheet';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a chat's message box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const field = useScrollIntoView(focused && (error ?? 'focused'));
  const Input = (use(InSheet) ? SheetInput : TextInput) as typeof TextInput;
  const length = limit === undefined ? 0 : countCharacters(tidyParagraphs(input.value ?? ''));
  const edge = error ? palette.danger : focused ? palette.primary : palette.outline;

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text variant="small" strong style={styles.label}>
            {label}
          </Text>
          {limit !== undefined && (
            <Text
              variant="caption"
              tone={length > limit ? 'danger' : 'quiet'}
            >{`${length}/${limit}`}</Text>
          )}
        </View>
      )}
      <View
        style={[styles.box, { borderColor: edge }, focused && { boxShadow: `0 0 0 1px ${edge}` }]}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.quiet}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<
  Props,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    fontSize: typeScale.body.fontSize,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
