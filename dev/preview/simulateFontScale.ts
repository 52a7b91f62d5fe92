import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
type ForwardRefText = { render(props: TextProps, ref: Ref<unknown>): ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (props.allowFontScaling === false || fontSize === undefined) return props;

  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefText[]) {
    const renderComponent = component.render;
    component.render = (props, ref) => renderComponent(scaleTextProps(props, fontScale), ref);
  }
}
