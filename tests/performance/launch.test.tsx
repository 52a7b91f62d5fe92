import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '@tests/support/launchApp';
import { pressControl } from '@tests/support/userActions';
import { MarkdownIt } from 'react-native-markdown-display';

import { ARTICLES } from '@/content/articles';

import { createGeneratedContext } from './createGeneratedContext';

async function listLaunchStatements(scale) {
  const { platform } = await createGeneratedContext(scale);
  const prepareStatement = jest.spyOn(platform.sqlite, 'prepare');
  await renderApp(platform);
  screen.getByLabelText(/^Next step/);
  screen.unmount();
  return prepareStatement.mock.calls.map(([statement]) => statement);
}

test('runs the same SQL statements at ten times the usual size', async () => {
  const usualStatements = await listLaunchStatements(1);

  expect(usualStatements).toContainEqual(expect.stringMatching(/from "tasks"/i));
  expect(await listLaunchStatements(10)).toEqual(usualStatements);
});

test('parses no article until one is opened', async () => {
  const parseMarkdown = jest.spyOn(MarkdownIt.prototype, 'parse');
  const [article] = ARTICLES;

  await launchApp();
  await pressControl(/^Resources/);
  expect(parseMarkdown).not.toHaveBeenCalled();

  await pressControl(new RegExp(`^${article.title}`));
  expect(parseMarkdown).toHaveBeenCalled();
});
