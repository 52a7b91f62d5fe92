import { screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/launchApp';
import { openTab, pressControl } from '@tests/support/userActions';
import { Platform } from 'react-native';

test('selects its text on focus on iOS only, since Android reselects it on each resize', async () => {
  await launchApp();
  await openTab('Expenses');

  await pressControl('Add expense');

  expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', Platform.OS === 'ios');
});
