import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 48;

function isControl(element) {
  const { type, props } = element;
  if (typeof type !== 'string') return false;
  // `Pressable` passes `onClick` to its host view, and `Switch` passes `onChange`.
  const isInteractive = type === 'TextInput' || props.onClick || props.onPress || props.onChange;
  return Boolean(isInteractive) && !isHiddenFromAccessibility(element);
}

/** True for a wrapper that only enlarges the target of the control inside it. */
function isTargetExtension(element) {
  return element.props.accessible === false && element.findAll(isControl).length > 1;
}

/** WCAG 2.5.8 exempts a link within a sentence from the target size. */
function isInlineLink(element) {
  if (element.props.role !== 'link') return false;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.type === 'Text') return true;
  }
  return false;
}

function getRole({ type, props }) {
  return props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined);
}

function getLabel({ type, props }) {
  return props['aria-label'] ?? props.accessibilityLabel ?? (type === 'Text' ? props.children : '');
}

function hasMinTargetSize({ props }) {
  const { width, height, minWidth, minHeight } = StyleSheet.flatten([props.style]);
  return (
    (width >= MIN_TARGET_SIZE || minWidth >= MIN_TARGET_SIZE) &&
    (height >= MIN_TARGET_SIZE || minHeight >= MIN_TARGET_SIZE)
  );
}

/** Returns one message for each accessibility rule that a control on the screen violates. */
export function findControlViolations() {
  // A native modal hides everything beneath it.
  const container = screen.UNSAFE_queryAllByType('Modal').at(-1) ?? screen.UNSAFE_root;
  const controls = container.findAll(isControl).filter((element) => !isTargetExtension(element));
  const violations = [];
  const seenNames = new Set();

  for (const control of controls) {
    const name = `${getRole(control) ?? 'control'} "${getLabel(control)}"`;
    if (!getRole(control)) violations.push(`${name} has no role`);
    if (!getLabel(control)) violations.push(`${name} has no label`);
    if (isInlineLink(control)) continue;
    if (!hasMinTargetSize(control)) violations.push(`${name} is under ${MIN_TARGET_SIZE} pt`);
    if (seenNames.has(name)) violations.push(`${name} is not unique`);
    seenNames.add(name);
  }
  return violations;
}
