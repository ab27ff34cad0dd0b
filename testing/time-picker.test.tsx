import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeFields } from '@/components/controls/DateTimeFields';

test("each phone's own picker takes a time in the network's zone", () => {
  const [nowMs, chosenMs] = ['2027-06-01T08:00:00Z', '2027-06-02T10:30:00Z'].map(Date.parse);
  const onChange = jest.fn();
  render(<DateTimeFields initialMs={nowMs} minMs={nowMs} maxMs={chosenMs} onChange={onChange} />);

  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: /Time$/ }));
  const picker =
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] ?? screen.getByTestId('date-time-picker').props;
  expect(picker.timeZoneName).toBe('Europe/London');
  act(() => picker.onValueChange({}, new Date(chosenMs)));

  expect(onChange.mock.calls).toEqual([[chosenMs]]);
  if (Platform.OS === 'android') expect(screen.getByText('11:30')).toBeTruthy();
});
