import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../design/IconButton';
import { createThemedStyles, useTheme } from '../../design/theme';
import { minTouchTarget, radii } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePreference } from '../../state/preferences';
import { resolveStrokeColor } from '../render/drawStroke';
import { selectEditorState, setEditorState } from '../tools/editorSlice';
import { PEN_COLORS, PEN_SETTINGS, PEN_WIDTHS, type PenSettings } from '../tools/penSettings';
import { ScrollingPanel } from './ScrollingPanel';

const WIDTHS = Object.entries(PEN_WIDTHS);

interface PenPaletteProps {
  boardId: string;
}

export function PenPalette({ boardId }: PenPaletteProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [pen, setPen] = usePreference(PEN_SETTINGS);
  const isErasing = useAppSelector(state => selectEditorState(state, boardId).tool === 'eraser');
  const widthIndex = WIDTHS.findIndex(([, width]) => width === pen.width);
  const nextWidth = WIDTHS[(widthIndex + 1) % WIDTHS.length]?.[1] ?? pen.width;

  function choosePen(changes: Partial<PenSettings>) {
    setPen({ ...pen, ...changes });
    dispatch(setEditorState({ boardId, tool: 'pen' }));
  }

  return (
    <ScrollingPanel label="Pen palette">
      {Object.entries(PEN_COLORS).map(([name, color]) => {
        const isSelected = color === pen.color && !isErasing;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={styles.button}
            onPress={() => choosePen({ color })}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View
                style={[styles.swatch, { backgroundColor: resolveStrokeColor(colors, color) }]}
              />
            </View>
          </Touchable>
        );
      })}
      <View style={styles.divider} />
      <Touchable
        aria-label={`Pen width: ${WIDTHS[widthIndex]?.[0]}`}
        feedback="highlight"
        style={styles.button}
        onPress={() => choosePen({ width: nextWidth })}
      >
        <View style={[styles.widthSample, { height: pen.width }]} />
      </Touchable>
      <IconButton
        icon="eraser"
        label="Eraser"
        role="switch"
        aria-checked={isErasing}
        variant={isErasing ? 'tonal' : 'plain'}
        onPress={() => dispatch(setEditorState({ boardId, tool: isErasing ? 'pen' : 'eraser' }))}
      />
      {(pen.isStylusOnly || pen.hasInputChoice) && (
        <IconButton
          icon="gesture-tap"
          label="Draw with a finger"
          role="switch"
          aria-checked={!pen.isStylusOnly}
          variant={pen.isStylusOnly ? 'plain' : 'tonal'}
          onPress={() => setPen({ ...pen, isStylusOnly: !pen.isStylusOnly, hasInputChoice: true })}
        />
      )}
    </ScrollingPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      width: minTouchTarget,
      height: minTouchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.large,
    },
    ring: { padding: 2, borderRadius: radii.full, borderWidth: 2, borderColor: colors.transparent },
    selectedRing: { borderColor: colors.text },
    swatch: { width: 24, height: 24, borderRadius: radii.full },
    divider: { width: 1, height: 24, backgroundColor: colors.border },
    widthSample: {
      width: 26,
      borderRadius: radii.full,
      backgroundColor: colors.text,
      transform: [{ rotate: '-32deg' }],
    },
  })
);
