import '@tests/support/nativeModules/reactNativeModules';

import { fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IosDatePicker } from './IosDatePicker';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(),
}));

const MARCH_10 = new Date(2027, 2, 10);
const MARCH_20 = new Date(2027, 2, 20);

function renderPicker(overrides) {
  const props = { onConfirm: jest.fn(), onCancel: jest.fn(), ...overrides };
  render(<IosDatePicker mode="date" label="Due date" initialValue={MARCH_10} {...props} />);
  return props;
}

function selectDate(date) {
  fireEvent(screen.getByTestId('date-time-control'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('shows the label as a heading', () => {
  renderPicker();

  expect(screen.getByRole('heading', { name: 'Due date' })).toBeOnTheScreen();
});

test('measures the safe area inside its own modal', () => {
  renderPicker();

  const provider = screen.UNSAFE_getByType(Modal).findByType(SafeAreaProvider);

  expect(within(provider).getByRole('heading', { name: 'Due date' })).toBeOnTheScreen();
});

test.each(['Cancel', 'Done'])('%s is a 48 pt target', (name) => {
  renderPicker();

  expect(screen.getByRole('button', { name })).toHaveStyle({ minHeight: 48 });
});

test('Done confirms initialValue when nothing was selected', async () => {
  const { onConfirm } = renderPicker();

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(MARCH_10);
});

test('Done confirms maximumDate when initialValue is later', async () => {
  const { onConfirm } = renderPicker({ initialValue: MARCH_20, maximumDate: MARCH_10 });

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(MARCH_10);
});

test('reports only the first of several presses', async () => {
  const { onConfirm, onCancel } = renderPicker();

  await pressButton('Cancel');
  await pressButton('Cancel');
  await pressButton('Done');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([
  [true, 'none'],
  [false, 'fade'],
])('with reduce-motion %s the animation is %s', (isMotionReduced, expectedAnimation) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  renderPicker();

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(expectedAnimation);
});

if (Platform.OS === 'ios') {
  test('Done confirms the selected date', async () => {
    const { onConfirm } = renderPicker();

    selectDate(MARCH_20);
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[MARCH_20]]);
  });
}
