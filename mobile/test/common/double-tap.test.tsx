import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { AddButton } from '@/components/common/AddButton';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useLastPress } from '@/lib/common/double-tap';

const onPress = jest.fn();
beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  useLastPress.setState(useLastPress.getInitialState());
});
afterEach(() => jest.useRealTimers());

const wait = (ms: number) => act(() => void jest.advanceTimersByTime(ms));
const tap = (name: string, pageX = 200) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 700 } });

test.each([
  ['a button', <Button key="new" label="New" onPress={onPress} />],
  ['an icon button', <IconButton key="new" icon="delete" label="New" onPress={onPress} />],
  ['a row', <ListRow key="new" title="New" onPress={onPress} />],
  ['the add button', <AddButton key="new" label="New" onPress={onPress} />],
])('%s that appears under the finger ignores the second tap, and takes a later one', (_, control) => {
  render(<Button label="Old" onPress={() => undefined} />, { wrapper: View });
  tap('Old');
  screen.rerender(control);
  wait(450);
  tap('New', 215);
  expect(onPress).not.toHaveBeenCalled();

  wait(200);
  tap('New');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('after a slow answer, the wait starts when the button changes', () => {
  render(<Button label="Resolve" onPress={() => undefined} />);
  tap('Resolve');
  screen.rerender(<Button busy label="Resolve" onPress={() => undefined} />);
  wait(3000);
  screen.rerender(<Button label="Take next" onPress={onPress} />);
  wait(450);
  tap('Take next');
  expect(onPress).not.toHaveBeenCalled();
});

test('a button that becomes another by itself ignores a tap already on its way, but not for a new count', () => {
  render(<Button label="Take" onPress={onPress} />);
  screen.rerender(<Button label="Show 2 cases" onPress={onPress} />);
  expect(screen.getByRole('button')).toHaveStyle({ pointerEvents: 'none' });

  wait(400);
  screen.rerender(<Button label="Show 31 cases" onPress={onPress} />);
  expect(screen.getByRole('button')).not.toHaveStyle({ pointerEvents: 'none' });
});

test('a neighbour answers at once, and a repeatable button every time', () => {
  render(
    <>
      <Button label="Low" onPress={onPress} />
      <Button label="High" onPress={onPress} />
      <IconButton repeatable icon="chevron-right" label="Next" onPress={onPress} />
    </>,
  );
  tap('Low', 100);
  tap('High', 144);
  tap('Next', 300);
  tap('Next', 300);
  expect(onPress).toHaveBeenCalledTimes(4);
});

test('a key pressed twice on one control acts once', () => {
  render(<Button label="Take" onPress={onPress} />);
  for (let n = 0; n < 2; n++) fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});
