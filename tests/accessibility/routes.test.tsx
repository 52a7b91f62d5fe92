import { screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/launchApp';
import { getTabs, openTab, pressControl } from '@tests/support/userActions';

import { FIRST_RUN_ROUTES, PLAN_ROUTES } from '@/navigation/stackRoutes';

import { findControlViolations } from './findControlViolations';
import { launchAtRoute, ROUTE_PARAMS, TAB_NAMES } from './launchAtRoute';

const STACK_ROUTES = { ...FIRST_RUN_ROUTES, ...PLAN_ROUTES };

test('ROUTE_PARAMS covers every registered stack route', () => {
  expect(Object.keys(ROUTE_PARAMS).sort()).toEqual(Object.keys(STACK_ROUTES).sort());
});

test('TAB_NAMES covers every registered tab', async () => {
  await launchApp();

  expect(getTabs().map(({ props }) => props.accessibilityLabel)).toEqual(TAB_NAMES);
});

describe.each([...Object.keys(ROUTE_PARAMS), ...TAB_NAMES])('%s', (routeName) => {
  let context;

  beforeEach(async () => {
    context = await launchAtRoute(routeName);
    // Throws if the route failed to render. The error screen would pass the tests below.
    screen.UNSAFE_getByType((STACK_ROUTES[routeName] ?? STACK_ROUTES.Tabs).component);
  });

  test('the 988 button dials', async () => {
    await pressControl('988 crisis line');
    await pressControl('Call 988');

    expect(context.platform.linking.openedUrls).toEqual(['tel:988']);
  });

  test('each control has a role, a unique label and a 48 pt target', () => {
    expect(findControlViolations()).toEqual([]);
  });
});

test.each([
  ['the 988 sheet', 'Home', ['988 crisis line']],
  ['a menu', 'Checklist', ['Checklist options']],
  ['reordering', 'Checklist', ['Checklist options', 'Reorder tasks']],
  ['an option picker', 'TaskEdit', [/^Assigned to/]],
  ['the quote choice', 'QuoteComparison', ['Choose a quote']],
  ['renaming', 'People', ['Options for Maria', 'Rename']],
])('the controls of %s are accessible', async (_state, routeName, buttonLabels) => {
  await launchAtRoute(routeName);

  for (const label of buttonLabels) await pressControl(label);

  expect(findControlViolations()).toEqual([]);
});

test.each(TAB_NAMES)('the controls of the empty %s tab are accessible', async (tabName) => {
  await launchApp();

  await openTab(tabName);

  expect(findControlViolations()).toEqual([]);
});
