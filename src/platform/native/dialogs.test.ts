import { NativeModules, Platform } from 'react-native';

import { dialogs } from './dialogs';

const CANCEL = { value: 'cancel', label: 'Cancel', style: 'cancel' };
const DELETE = { value: 'delete', label: 'Delete', style: 'destructive' };
const KEEP = { value: 'keep', label: 'Keep' };

function showDialog(buttons) {
  return dialogs.showDialog({ title: 'Delete this task?', buttons });
}

if (Platform.OS === 'android') {
  const constants = {
    buttonClicked: 'buttonClicked',
    dismissed: 'dismissed',
    buttonPositive: -1,
    buttonNegative: -2,
    buttonNeutral: -3,
  };
  const showAlert = jest.fn();
  NativeModules.DialogManagerAndroid = { showAlert, getConstants: () => constants };

  test.each([[[CANCEL, DELETE]], [[DELETE, CANCEL]]])(
    'makes Cancel the negative button of two, in order %#',
    (buttons) => {
      showDialog(buttons);

      const [options] = showAlert.mock.lastCall;
      expect(options).toMatchObject({ buttonNegative: 'Cancel', buttonPositive: 'Delete' });
    },
  );

  test('sets Cancel apart from two actions', () => {
    showDialog([KEEP, DELETE, CANCEL]);

    const [options] = showAlert.mock.lastCall;
    expect(options).toMatchObject({
      buttonNeutral: 'Cancel',
      buttonNegative: 'Keep',
      buttonPositive: 'Delete',
    });
  });

  test("resolves with the pressed button's value", async () => {
    const result = showDialog([DELETE, CANCEL]);

    const [, , onAction] = showAlert.mock.lastCall;
    onAction(constants.buttonClicked, constants.buttonPositive);

    expect(await result).toBe('delete');
  });

  test('resolves null on the back button', async () => {
    const result = showDialog([DELETE, CANCEL]);

    const [options, , onAction] = showAlert.mock.lastCall;
    onAction(constants.dismissed);

    expect(options.cancelable).toBe(true);
    expect(await result).toBeNull();
  });
}

if (Platform.OS === 'ios') {
  const { alertWithArgs } = NativeModules.AlertManager;

  test('marks the cancel and destructive buttons', () => {
    showDialog([KEEP, DELETE, CANCEL]);

    const [options] = alertWithArgs.mock.lastCall;
    expect(options).toMatchObject({
      buttons: [{ 0: 'Cancel' }, { 1: 'Keep' }, { 2: 'Delete' }],
      cancelButtonKey: '0',
      destructiveButtonKey: '2',
    });
  });

  test("resolves with the pressed button's value", async () => {
    const result = showDialog([DELETE, CANCEL]);

    const [options, onPress] = alertWithArgs.mock.lastCall;
    onPress(options.destructiveButtonKey);

    expect(await result).toBe('delete');
  });
}
