import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { getDeviceSetting, subscribeToDeviceSetting } from './deviceSettings';

// react-native-web has no font scale. As on a phone, this one multiplies font sizes and line heights and nothing else.

const FONT_SCALE = 2;

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function getScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): TextStyle {
  const scale = allowFontScaling
    ? Math.min(FONT_SCALE, maxFontSizeMultiplier || Infinity)
    : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

function addFontScaling(component: object): void {
  const { render } = component as ForwardRefComponent;
  (component as ForwardRefComponent).render = (props, ref) =>
    render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
}

function setWindowFontScale(): void {
  Dimensions.get('window').fontScale = FONT_SCALE;
}

if (getDeviceSetting('largeText')) {
  addFontScaling(Text);
  addFontScaling(TextInput);
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
}

subscribeToDeviceSetting('largeText', () => location.reload());
