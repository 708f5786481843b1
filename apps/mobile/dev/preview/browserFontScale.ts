import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** The runtime shape of a `forwardRef` component. */
interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextComponent(component: TextComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const { allowFontScaling = true, maxFontSizeMultiplier } = props;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/**
 * Treats the browser's font size setting as the system text size, which react-native-web ignores.
 * As on a phone, font sizes and line heights scale and all other lengths stay.
 */
export function installFontScale(): void {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  for (const component of [Text, TextInput]) {
    scaleTextComponent(component as unknown as TextComponent, fontScale);
  }
}
