import DateTimePicker from '@react-native-community/datetimepicker';
import { EARLIEST_BIRTH_DATE } from '@voicematch/protocol';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants';
import { usePalette, useScheme } from '../../hooks/usePalette';
import { formatDate, today } from '../../utils/calendar';
import { Icon, Text, Touchable } from '../ui';
import type { DateFieldProps } from './DateField.props';

const onAndroid = Platform.OS === 'android';

// The picker deals in instants. Keeping it in UTC makes the picked day the same in every zone.
const at = (date: string, time: string): Date => new Date(`${date}T${time}Z`);

/** Wheels under the field on iOS, and on Android a dialog that opens at the list of years. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { outline } = usePalette();
  const scheme = useScheme();
  // Android's dialog jumps back to `value` whenever either of these is a new function.
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback(
    (_event: unknown, picked: Date) => {
      if (onAndroid) setOpen(false);
      onChange(picked.toISOString().slice(0, 10));
    },
    [onChange],
  );

  return (
    <View style={styles.field}>
      <Text variant="small" strong>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${value ? formatDate(value) : 'not chosen'}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.box, { borderColor: outline }]}
      >
        <Text tone={value ? 'text' : 'quiet'} style={styles.value}>
          {value ? formatDate(value) : 'Choose a date'}
        </Text>
        <Icon name="calendar-outline" tone="quiet" />
      </Touchable>
      {open && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          timeZoneName="UTC"
          value={at(value || today(), '12:00:00')}
          minimumDate={at(EARLIEST_BIRTH_DATE, '00:00:00')}
          maximumDate={at(today(), '23:59:59')}
          {...(onAndroid
            ? { startOnYearSelection: true }
            : { display: 'spinner', themeVariant: scheme })}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  value: { flex: 1 },
});
