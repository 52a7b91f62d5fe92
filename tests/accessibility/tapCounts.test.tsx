import { screen, userEvent } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';
import { launchApp, renderApp } from '@tests/support/launchApp';
import { waitForText } from '@tests/support/shareLinkActions';
import { createShareContext, getUrlStatus } from '@tests/support/shareLinkContext';
import { openTab, pressControl } from '@tests/support/userActions';

/** Types without a tap, so it throws unless a field has taken the focus by itself. */
function typeInFocusedField(text) {
  const field = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'TextInput' && props.autoFocus,
  );
  return userEvent.paste(field, text);
}

describe('from the Dashboard', () => {
  test('the next step opens in 1 tap', async () => {
    await launchApp({ tasks: [createTask({ templateKey: 'make-first-call' })] });

    await pressControl(/^Next step/);

    expect(screen.getByRole('heading', { name: 'What to do' })).toBeVisible();
  });

  test('the 988 dialer opens in 2 taps', async () => {
    const { platform } = await launchApp();

    await pressControl('988 crisis line');
    await pressControl('Call 988');

    expect(platform.linking.openedUrls).toEqual(['tel:988']);
  });

  test('an expense is saved in 4 taps plus typing', async () => {
    const context = await launchApp();

    await openTab('Expenses');
    await pressControl('Add expense');
    await typeInFocusedField('300');
    await pressControl('Flowers', 'radio');
    await pressControl('Save');

    expect(readRows(context, 'expenses')).toMatchObject([{ amountMinorUnits: 30_000 }]);
  });

  test('a link to a stored document is copied in 3 taps', async () => {
    const context = await createShareContext();
    await renderApp(context.platform);

    await openTab('Documents');
    await pressControl(/^Death certificate/);
    await pressControl('Create link');

    await waitForText('Link copied');
    expect(await getUrlStatus(context.platform.clipboard.text)).toBe(200);
  });
});
