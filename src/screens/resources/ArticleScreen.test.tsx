import { screen } from '@testing-library/react-native';
import { createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

import { ARTICLES, findArticle } from '@/content/articles';
import { TASK_LIBRARY } from '@/content/tasks';

async function openArticle(articleId) {
  const { title, summary } = findArticle(articleId);
  const context = await launchApp();
  await pressControl(/^Resources/);
  await fillField('Search articles', title);
  await pressControl(`${title}, ${summary}`);
  return context;
}

function getTitleHeading(articleId) {
  return screen.getByRole('heading', { name: findArticle(articleId).title });
}

test.each(ARTICLES)('renders $id with every link and no Markdown syntax', async (article) => {
  await openArticle(article.id);

  expect(screen.getAllByRole('link')).toHaveLength(article.bodyMarkdown.match(/\]\(/g).length);
  expect(screen.getByRole('heading', { name: 'Official pages to check' })).toBeVisible();
  expect(screen.queryAllByText(/\*\*|##|\]\(/)).toEqual([]);
});

test('ends with the date on which it was written', async () => {
  await openArticle('social-security');

  expect(screen.getByText('Written on January 7, 2027')).toBeVisible();
});

test('curls quotation marks', async () => {
  await openArticle('social-security');

  expect(screen.getByText(/“Someone in my family has died/)).toBeVisible();
});

test.each([
  ['1-800-772-1213', 'tel:+18007721213'],
  ['Social Security Administration', 'https://www.ssa.gov'],
])('opens the link %s in another app', async (linkText, expectedUrl) => {
  const context = await openArticle('social-security');

  await pressControl(linkText, 'link');

  expect(context.platform.linking.openedUrls).toEqual([expectedUrl]);
});

test('offers to copy a number that the device cannot call', async () => {
  const context = await openArticle('social-security');
  jest.spyOn(context.platform.linking, 'openUrl').mockRejectedValue(new Error('no dialer'));

  await pressControl('1-800-772-1213', 'link');
  await pressDialogButton(context, 'Copy number');

  expect(context.platform.clipboard.text).toBe('1-800-772-1213');
});

test('opens a linked article above the current one', async () => {
  await openArticle('scams');

  await pressControl('the obituary', 'link');
  expect(getTitleHeading('writing-an-obituary')).toBeVisible();

  await pressControl('Back');
  expect(getTitleHeading('scams')).toBeVisible();
});

test('opens above a task and keeps its unsaved notes', async () => {
  const template = TASK_LIBRARY.afterDeath.find(({ actions }) => actions[0]?.type === 'article');
  const [action] = template.actions;
  await launchApp({ tasks: [createTask({ templateKey: template.key })] });
  await pressControl(/^Next step/);
  await fillField('Notes', 'Ask Ana');

  await pressControl(action.label);
  expect(getTitleHeading(action.articleId)).toBeVisible();

  await pressControl('Back');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask Ana');
});
