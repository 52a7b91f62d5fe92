import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './launchApp';

export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Returns the tabs that have `name`, or all of them. A tab's role is `button` on iOS. */
export function getTabs(name) {
  return within(screen.getByTestId('tab-bar')).getAllByRole(/^(tab|button)$/, { name });
}

export async function openTab(name) {
  await userEvent.press(getTabs(name)[0]);
  await flushUpdates();
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressDialogButton(context, label) {
  await act(async () => context.platform.dialogs.pressButton(label));
}

/** Opens the date or time field that has `label` and picks the local time `YYYY-MM-DDTHH:mm`. */
export async function pickDateTime(label, localTime) {
  await pressControl(new RegExp(`^${label},`));
  fireEvent(screen.UNSAFE_getByType('DatePicker'), 'confirm', new Date(localTime));
  await flushUpdates();
}

export function pickDate(label, calendarDate) {
  return pickDateTime(label, `${calendarDate}T12:00`);
}

export async function swipeTask(task, translationX = -200) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${task.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

export async function returnToForeground() {
  await act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls.forEach(([, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0;
      if (isSubscribed) listener('active');
    });
  });
}

/** Returns the accessible names of the visible elements that have `role`, in screen order. */
export function getLabels(role) {
  return screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel);
}
