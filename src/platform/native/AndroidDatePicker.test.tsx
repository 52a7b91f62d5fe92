import { act, render, screen, waitFor } from '@testing-library/react-native';
import {
  nativeDateDialog,
  nativeTimeDialog,
} from '@tests/support/nativeModules/reactNativeModules';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

const MARCH_10 = new Date(2027, 2, 10);
const MARCH_20 = new Date(2027, 2, 20, 14, 30);

// The library has no dialog API on iOS.
const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid.each([
  ['date', nativeDateDialog, 'dateSetAction'],
  ['time', nativeTimeDialog, 'timeSetAction'],
])('in %s mode', (mode, nativeDialog, confirmAction) => {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  let resolveDialog;

  function createPicker(overrides) {
    const props = { mode, initialValue: new Date(MARCH_10), onConfirm, onCancel, ...overrides };
    return <AndroidDatePicker label="Due" {...props} />;
  }

  function closeDialog(action) {
    return act(async () => resolveDialog({ action, timestamp: MARCH_20.getTime() }));
  }

  beforeEach(() => {
    jest.clearAllMocks();
    nativeDialog.open.mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
  });

  test('opens at initialValue', () => {
    render(createPicker());

    expect(nativeDialog.open.mock.lastCall[0].value).toBe(MARCH_10.getTime());
  });

  test('does not reopen when the parent renders again', () => {
    render(createPicker());

    screen.rerender(createPicker({ onCancel: jest.fn() }));

    expect(nativeDialog.open).toHaveBeenCalledTimes(1);
  });

  test('passes the selected value to the latest onConfirm', async () => {
    render(createPicker({ onConfirm: jest.fn() }));
    screen.rerender(createPicker());

    await closeDialog(confirmAction);

    expect(onConfirm.mock.calls).toEqual([[MARCH_20]]);
  });

  test('cancels when the dialog is dismissed', async () => {
    render(createPicker());

    await closeDialog('dismissedAction');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('cancels when the dialog cannot open', async () => {
    nativeDialog.open.mockRejectedValue(new Error('no activity'));
    render(createPicker());

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });

  test('dismisses the dialog silently on unmount', async () => {
    render(createPicker()).unmount();

    await closeDialog('dismissedAction');

    expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
    expect(onCancel).not.toHaveBeenCalled();
  });
});
