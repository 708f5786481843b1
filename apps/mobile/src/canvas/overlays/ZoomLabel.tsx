import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';

import { Text } from '../../design/Text';
import { createThemedStyles } from '../../design/theme';
import { barMaxFontScale, textVariants } from '../../design/typography';
import { useFontScale } from '../../design/useFontScale';
import type { CanvasSession } from '../CanvasSession';
import { useCanvasView } from '../useCanvasSession';

/** Fits three digits, so that the button keeps its size during a pinch. */
const LABEL_WIDTH = 42;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface ZoomLabelProps {
  session: CanvasSession;
}

export function formatZoom(zoom: number): string {
  'worklet';
  return `${Math.round(zoom * 100)}%`;
}

/** A text input is the only native text that the UI thread can change without a React render. */
function AnimatedZoomText({ session }: ZoomLabelProps) {
  const styles = useStyles();
  const { camera } = session.state;
  const text = useDerivedValue(() => formatZoom(camera.value.zoom));
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.value,
  }));
  return (
    <AnimatedTextInput
      aria-hidden
      aria-disabled
      readOnly
      animatedProps={animatedProps}
      defaultValue={formatZoom(session.getView().zoom)}
      maxFontSizeMultiplier={barMaxFontScale}
      style={styles.figure}
    />
  );
}

export function ZoomLabel({ session }: ZoomLabelProps) {
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), barMaxFontScale);
  const isMoving = useCanvasView(session, 'isMoving');
  const zoom = useCanvasView(session, 'zoom');
  return (
    <View style={[styles.container, { width: LABEL_WIDTH * fontScale }]}>
      {isMoving ? (
        <AnimatedZoomText session={session} />
      ) : (
        <Text maxFontSizeMultiplier={barMaxFontScale} style={styles.figure}>
          {formatZoom(zoom)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { pointerEvents: 'none' },
    figure: {
      ...textVariants.smallMedium,
      width: '100%',
      padding: 0,
      textAlign: 'center',
      color: colors.text,
    },
  })
);
