import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { launchWithOpenDocument } from '@tests/support/documentActions';
import { createDocument } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { fillField, pressControl } from '@tests/support/userActions';

async function openForm(document = createDocument(), rows = {}) {
  const context = await launchWithOpenDocument(document, rows);
  await pressControl('Edit details');
  return context;
}

test('saves the title, type, tags and notes', async () => {
  const context = await openForm();
  await fillField('Title', ' Signed copy ');
  await pressControl('Will', 'radio');
  await fillField('Tags', 'Estate, bank, estate');
  await fillField('Notes', 'In the desk');

  await pressControl('Save');

  expect(readRows(context, 'documents')).toMatchObject([
    { title: 'Signed copy', type: 'will', tags: ['estate', 'bank'], notes: 'In the desk' },
  ]);
  expect(screen.getByRole('heading', { name: 'Signed copy' })).toBeVisible();
});

test.each([
  ['Title', ' ', /Enter a title/],
  ['Tags', 'a,b,c,d,e,f,g,h,i,j,k', /up to 10 tags/],
])('refuses the %s "%s"', async (label, text, expectedError) => {
  await openForm();
  await fillField(label, text);

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('appends a tag that another document uses', async () => {
  const document = createDocument({ tags: ['bank'] });
  const otherDocument = createDocument({ title: 'Deed', tags: ['estate'] });
  await openForm(document, { documents: [document, otherDocument] });

  await pressControl('Add tag estate');

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('bank, estate');
});

test('keeps the typed text when saving fails', async () => {
  const context = await openForm();
  await fillField('Notes', 'In the desk');
  const restoreWrites = failWrites(context);

  await pressControl('Save');
  restoreWrites();

  expect(context.platform.dialogs.getOpenDialog().title).toBe('This could not be saved');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('In the desk');
});
