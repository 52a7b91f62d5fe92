import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/launchApp';
import { openTab } from '@tests/support/userActions';

import { TaskRow } from '@/components/checklist/TaskRow';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { VendorRow } from '@/components/vendors/VendorRow';

import { createGeneratedContext } from './createGeneratedContext';

const MAX_MOUNTED_ROW_COUNT = 30;
const ROWS_BY_TAB = {
  Checklist: TaskRow,
  Expenses: ExpenseRow,
  Vendors: VendorRow,
  Documents: DocumentRow,
};

let platform;

beforeAll(async () => {
  ({ platform } = await createGeneratedContext(10));
});

test.each(Object.keys(ROWS_BY_TAB))('%s mounts only the first of its rows', async (tabName) => {
  await renderApp(platform);

  await openTab(tabName);

  // `type` is the component that `memo` wraps. The query throws when no row is mounted.
  const mountedRows = screen.UNSAFE_getAllByType(ROWS_BY_TAB[tabName].type);
  expect(mountedRows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the lists load thumbnails and no full-size photo', async () => {
  const getImageSource = jest.spyOn(platform.files, 'getImageSource');
  await renderApp(platform);

  for (const tabName of Object.keys(ROWS_BY_TAB)) await openTab(tabName);

  const directoryNames = getImageSource.mock.calls.map(([uri]) => uri.split('/').at(-2));
  expect(new Set(directoryNames)).toEqual(new Set(['thumbnails']));
});
