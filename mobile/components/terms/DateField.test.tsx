// The picker's own JavaScript runs here, down to iOS's native view and Android's native dialog.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { NativeModules, Platform } from 'react-native';
import { renderScreen } from '../../testing/renderScreen';
import { today } from '../../utils/calendar';
import { DateField } from './DateField';

let mockCloseDialog: (result: object) => void;

jest.mock('@react-native-community/datetimepicker', () => {
  const dialog = {
    open: jest.fn(() => new Promise((resolve) => (mockCloseDialog = resolve))),
    dismiss: async () => true,
  };
  Object.assign(jest.requireActual('react-native').NativeModules, {
    RNCDatePicker: dialog,
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  return jest.requireActual('@react-native-community/datetimepicker');
});

const ios = Platform.OS === 'ios';
const dialog = NativeModules.RNCDatePicker;

function Field() {
  const [date, setDate] = useState('');
  return <DateField label="Date of birth" value={date} onChange={setDate} />;
}

/** Resolves to what the native side was given. */
async function openPicker() {
  dialog.open.mockClear();
  await renderScreen(<Field />);
  await fireEvent.press(screen.getByRole('button', { name: 'Date of birth, not chosen' }));
  return ios ? screen.getByTestId('date-picker').props : dialog.open.mock.lastCall[0];
}

test('the picker reaches from 1900 to today, and gets to a year quickly', async () => {
  const given = await openPicker();
  expect(given.minimumDate).toBe(Date.UTC(1900, 0, 1));
  expect(new Date(given.maximumDate).toISOString().slice(0, 10)).toBe(today());
  expect(given).toMatchObject(ios ? { displayIOS: 'spinner' } : { startOnYearSelection: true });
});

test.each(['00:00:00', '12:00:00', '23:59:59'])(
  'the picked day is the chosen day at %s',
  async (time) => {
    const given = await openPicker();
    expect(given.timeZoneName).toBe('UTC');
    const nativeEvent = { timestamp: Date.parse(`1965-01-01T${time}Z`), utcOffset: 0 };
    await act(async () =>
      ios
        ? given.onChange({ nativeEvent })
        : mockCloseDialog({ action: 'dateSetAction', ...nativeEvent }),
    );
    expect(screen.getByRole('button', { name: 'Date of birth, 1 January 1965' })).toBeOnTheScreen();
    // iOS's wheels stay for the next turn, and Android's dialog doesn't open again.
    expect(screen.queryAllByTestId('date-picker')).toHaveLength(ios ? 1 : 0);
    expect(dialog.open).toHaveBeenCalledTimes(ios ? 0 : 1);
  },
);

test('dismissing the picker chooses nothing', async () => {
  const given = await openPicker();
  await act(async () =>
    ios ? given.onPickerDismiss() : mockCloseDialog({ action: 'dismissedAction' }),
  );
  expect(screen.getByRole('button', { name: 'Date of birth, not chosen' })).toBeCollapsed();
});
