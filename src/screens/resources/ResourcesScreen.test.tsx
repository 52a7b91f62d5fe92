import { screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/launchApp';
import { fillField, pressControl } from '@tests/support/userActions';

beforeEach(async () => {
  await launchApp();
  await pressControl(/^Resources/);
});

test('lists articles under their topic', () => {
  expect(screen.getByRole('heading', { name: 'Practical help' })).toBeVisible();
});

test('says once that it is not legal advice', () => {
  expect(screen.getAllByText(/not legal advice/)).toHaveLength(1);
});

test('finds an article by words in its body', async () => {
  await fillField('Search articles', 'lump-sum death payment');

  expect(screen.getByRole('button', { name: /^Social Security/ })).toBeVisible();
});

test('offers the whole list when nothing matches', async () => {
  await fillField('Search articles', 'zeppelin');

  await pressControl('Show all articles');

  expect(screen.getByRole('heading', { name: 'Practical help' })).toBeVisible();
});
