import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { findControlViolations } from './findControlViolations';

const TARGET_STYLE = { minWidth: 48, minHeight: 48 };

function SaveButton(overrides) {
  return <Pressable role="button" aria-label="Save" style={TARGET_STYLE} {...overrides} />;
}

test('accepts a control with a role, a label and a 48 pt target', () => {
  render(<SaveButton />);

  expect(findControlViolations()).toEqual([]);
});

test.each([
  { element: <SaveButton role={undefined} />, expected: 'control "Save" has no role' },
  { element: <SaveButton aria-label={undefined} />, expected: 'button "" has no label' },
  { element: <TextInput style={TARGET_STYLE} />, expected: 'textbox "" has no label' },
  {
    element: <SaveButton aria-label="Short" style={{ width: 48, height: 47 }} />,
    expected: 'button "Short" is under 48 pt',
  },
  {
    element: <SaveButton aria-label="Narrow" style={{ width: 47, height: 48 }} />,
    expected: 'button "Narrow" is under 48 pt',
  },
  { element: <Switch aria-label="Paid" />, expected: 'switch "Paid" is under 48 pt' },
  {
    element: (
      <Text role="link" onPress={jest.fn()}>
        Help
      </Text>
    ),
    expected: 'link "Help" is under 48 pt',
  },
  {
    element: (
      <>
        <SaveButton />
        <SaveButton />
      </>
    ),
    expected: 'button "Save" is not unique',
  },
])('reports that $expected', ({ element, expected }) => {
  render(element);

  expect(findControlViolations()).toEqual([expected]);
});
