import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderScreen } from '../../testing/renderScreen';
import { today } from '../../utils/calendar';
import { DateField } from './DateField';

function Field() {
  const [date, setDate] = useState('');
  return <DateField label="Date of birth" value={date} onChange={setDate} />;
}

async function openPicker() {
  await renderScreen(<Field />);
  await fireEvent.press(screen.getByRole('button', { name: 'Date of birth, not chosen' }));
  return screen.getByTestId('date-picker');
}

test('the picker reaches from 1900 to today, and gets to a year quickly', async () => {
  const { props } = await openPicker();
  expect(props.minimumDate.toISOString()).toBe('1900-01-01T00:00:00.000Z');
  expect(props.maximumDate.toISOString().slice(0, 10)).toBe(today());
  expect(props).toMatchObject(
    Platform.OS === 'ios' ? { display: 'spinner' } : { startOnYearSelection: true },
  );
});

test.each(['00:00:00', '12:00:00', '23:59:59'])(
  'the picked day is the chosen day at %s',
  async (time) => {
    const picker = await openPicker();
    expect(picker.props.timeZoneName).toBe('UTC');
    await fireEvent(picker, 'valueChange', {}, new Date(`1965-01-01T${time}Z`));
    expect(screen.getByRole('button', { name: 'Date of birth, 1 January 1965' })).toBeOnTheScreen();
    // Android's dialog has closed, and iOS's wheels stay for the next turn.
    expect(screen.queryAllByTestId('date-picker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  },
);

test('dismissing the picker chooses nothing', async () => {
  await fireEvent(await openPicker(), 'dismiss');
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  expect(screen.queryByTestId('date-picker')).toBeNull();
});
