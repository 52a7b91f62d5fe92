import { act, screen } from '@testing-library/react-native';
import { launchExpenses } from '@tests/support/expenseActions';
import { fillField, pressControl } from '@tests/support/userActions';
import { AccessibilityInfo, Dimensions, ScrollView, TextInput, View } from 'react-native';

const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };

/** Makes every field measure as 48 pt high and `top` points below the start of the form. */
function mockFieldTop(top) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, top, 320, 48),
  );
}

function getFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label']);
}

async function saveExpenseWithoutCategory() {
  await launchExpenses();
  await pressControl('Add expense');
  await fillField('Amount', '300');
  await pressControl('Save');
}

beforeEach(() => jest.clearAllMocks());

describe('a failed validation', () => {
  test('scrolls to an invalid choice', async () => {
    mockFieldTop(900);

    await saveExpenseWithoutCategory();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 836, animated: true });
  });

  test('scrolls without animation under reduce-motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    mockFieldTop(900);

    await saveExpenseWithoutCategory();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 836, animated: false });
  });

  test('focuses an invalid text field', async () => {
    await launchExpenses();
    await pressControl('Add expense');

    await pressControl('Save');

    expect(getFocusedLabels()).toContain('Amount');
  });

  test('scrolls back to an invalid text field that already has the focus', async () => {
    await launchExpenses();
    await pressControl('Add expense');
    TextInput.prototype.isFocused.mockReturnValueOnce(true);
    mockFieldTop(32);

    await pressControl('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });
});

describe('a new expense on a small phone', () => {
  beforeEach(async () => {
    await launchExpenses();
    act(() => Dimensions.set({ window: SMALL_WINDOW }));
    await pressControl('Add expense');
  });

  test('opens without the keypad, which would cover the categories', () => {
    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);
  });

  test('opens the keypad once a category is chosen', async () => {
    await pressControl('Flowers', 'radio');

    expect(getFocusedLabels()).toEqual(['Amount']);
  });
});
