import { screen } from '@testing-library/react-native';
import { createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openTab, pressControl, swipeTask } from '@tests/support/userActions';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

const task = createTask();
const withTiming = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');

describe.each([
  {
    isMotionReduced: false,
    expected: { durationMs: 250, stack: 'default', sheet: 'fade', picker: 'slide' },
  },
  {
    isMotionReduced: true,
    expected: { durationMs: 0, stack: 'none', sheet: 'none', picker: 'none' },
  },
])('with isMotionReduced $isMotionReduced', ({ isMotionReduced, expected }) => {
  beforeEach(async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await launchApp({ tasks: [task] });
  });

  test(`the ring, bars, titles and rows move for ${expected.durationMs} ms`, async () => {
    withTiming.mockClear();

    await openTab('Checklist');
    await pressControl(task.title, 'checkbox');
    await swipeTask(task, -40);
    await openTab('Home');

    const durations = withTiming.mock.calls.map(([, { duration }]) => duration);
    expect(new Set(durations)).toEqual(new Set([expected.durationMs]));
  });

  test(`pages and forms open with the animation "${expected.stack}"`, async () => {
    await pressControl('Settings');
    await pressControl('Plan details');

    const animations = screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .map(({ props }) => props.stackAnimation);
    expect(animations).toEqual([expected.stack, expected.stack, expected.stack]);
  });

  test(`a sheet opens with the animation "${expected.sheet}"`, async () => {
    await pressControl('988 crisis line');

    expect(screen.UNSAFE_getByType('Modal').props.animationType).toBe(expected.sheet);
  });

  test(`an option picker opens with the animation "${expected.picker}"`, async () => {
    await pressControl(/^Next step/);
    await pressControl(/^Assigned to/);

    expect(screen.UNSAFE_getByType('Modal').props.animationType).toBe(expected.picker);
  });
});
