import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Chooser } from '@/components/common/Chooser';
import { DateField } from '@/components/common/DateField';
import { Select } from '@/components/common/Select';
import { TextField } from '@/components/common/TextField';
import '@/lib/i18n';
import { press, type } from '../support';

const onChange = jest.fn();
beforeEach(() => onChange.mockClear());

test('a chooser draws a screenful of 5,000 vehicles, and finds the last without its hyphen', async () => {
  const options = Array.from({ length: 5000 }, (_, place) => ({
    value: `id ${place}`,
    label: `ÅB-${place}`,
  }));
  render(<Chooser label="Vehicle" options={options} value={null} onChange={onChange} />);
  await press(/^Vehicle/);
  expect(screen.getAllByText(/^ÅB-/).length).toBeLessThan(30);

  await type('Search', 'åb 4999');
  await press('ÅB-4999');
  expect(onChange).toHaveBeenCalledWith('id 4999');
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a picker gives null for its placeholder row', async () => {
  const options = [{ value: 'north', label: 'North' }];
  render(
    <Select label="Depot" placeholder="All depots" options={options} value="north" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') await press('Depot: North');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '');

  expect(onChange).toHaveBeenCalledWith(null);
});

test('a date chosen late in the evening is still that date', async () => {
  const evening = new Date(2026, 10, 30, 23, 30);
  render(<DateField label="From" value="2026-11-01" onChange={onChange} />);
  await press('From: 1 Nov 2026');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, evening);
    await press('Done');
  } else {
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0] ?? [];
    act(() => dialog?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, evening));
  }

  expect(onChange).toHaveBeenCalledWith('2026-11-30');
});

test('a text field counts as the server does: trimmed, in code points', () => {
  render(<TextField label="Note" value=" 🚚 ok " limit={2000} onChange={onChange} />);

  expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
});

test("a field's error is in a live region that Android keeps as a view", () => {
  render(<TextField label="Note" value="" error="This is required." onChange={onChange} />);

  const region = screen.root.find(({ type, props }) => String(type) === 'View' && props.role === 'alert');
  expect(region).toHaveTextContent('This is required.');
  expect(region.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
});
