import { toAsciiDigits } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, typeScale } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { MONTHS } from '../../utils/calendar';
import { FieldError, Text, TextField } from '../ui';
import type { DateFieldProps } from './DateField.props';

const digits = (typed: string): string => toAsciiDigits(typed).replace(/\D/g, '');

/** The month is chosen by name, so that it can't be mistaken for the day. */
export function DateField({ label, onChange }: DateFieldProps): ReactElement {
  const palette = usePalette();
  const [parts, setParts] = useState({ day: '', month: '', year: '' });
  const [leftYear, setLeftYear] = useState(false);

  function change(part: Partial<typeof parts>): void {
    const { day, month, year } = { ...parts, ...part };
    setParts({ day, month, year });
    const whole = day && month && year.length === 4;
    onChange(whole ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : '');
  }

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="small" strong>
        {label}
      </Text>
      <View style={styles.row}>
        <View style={styles.day}>
          <TextField
            hideLabel
            label="Day"
            placeholder="Day"
            inputMode="numeric"
            autoComplete="off"
            value={parts.day}
            onChangeText={(typed) => change({ day: digits(typed).slice(0, 2) })}
          />
        </View>
        <select
          aria-label="Month"
          autoComplete="off"
          value={parts.month}
          onChange={({ target }) => change({ month: target.value })}
          style={{
            flex: 1,
            minWidth: 0,
            padding: `0 ${space.sm}px`,
            font: `${typeScale.body.fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
            color: parts.month ? palette.text : palette.quiet,
            background: palette.screen,
            border: `1px solid ${palette.outline}`,
            borderRadius: radius.control,
          }}
        >
          <option value="" disabled>
            Month
          </option>
          {MONTHS.map((name, index) => (
            <option key={name} value={index + 1}>
              {name}
            </option>
          ))}
        </select>
        <View style={styles.year}>
          <TextField
            hideLabel
            label="Year"
            placeholder="Year"
            inputMode="numeric"
            autoComplete="off"
            value={parts.year}
            onChangeText={(typed) => change({ year: digits(typed).slice(0, 4) })}
            onFocus={() => setLeftYear(false)}
            onBlur={() => setLeftYear(true)}
          />
        </View>
      </View>
      {leftYear && /^\d{1,3}$/.test(parts.year) && (
        <FieldError message="Write all four digits of the year." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: space.sm },
  day: { width: 64 },
  year: { width: 76 },
});
