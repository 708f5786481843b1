import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { CanvasSession } from '../CanvasSession';
import { getCenter } from '../geometry';
import type { AccessibleElement } from '../scene/accessibleElements';
import { useCanvasView } from '../useCanvasSession';

const BUTTON_ACTIONS = [{ name: 'activate' }];
const CARD_ACTIONS = [...BUTTON_ACTIONS, { name: 'longpress', label: 'Select' }];

interface AccessibilityLayerProps {
  session: CanvasSession;
}

interface ElementViewProps extends AccessibilityLayerProps {
  element: AccessibleElement;
}

function ElementView({ session, element }: ElementViewProps) {
  const { target, label, isChecked, screenRect } = element;
  const { x: left, y: top, width, height } = screenRect;

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const type = nativeEvent.actionName === 'longpress' ? 'longPress' : 'tap';
    session.inputHandler.handleEvent({ type, target, point: getCenter(target.rect) });
  }

  return (
    <View
      accessible
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityActions={target.kind === 'card' ? CARD_ACTIONS : BUTTON_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.element, { left, top, width, height }]}
    />
  );
}

const MemoizedElementView = memo(
  ElementView,
  (previous, next) => JSON.stringify(previous.element) === JSON.stringify(next.element)
);

const ElementList = memo(function ElementList({ session }: AccessibilityLayerProps) {
  return useCanvasView(session, 'elements').map(element => (
    <MemoizedElementView
      key={`${element.target.kind}:${element.target.id}`}
      session={session}
      element={element}
    />
  ));
});

/** Invisible elements over the visible cards and buttons. Touches pass to the canvas gesture. */
export function AccessibilityLayer({ session }: AccessibilityLayerProps) {
  const isMoving = useCanvasView(session, 'isMoving');
  return (
    <View testID="board-canvas" aria-busy={isMoving} style={StyleSheet.absoluteFill}>
      <ElementList session={session} />
      {/* The elements are out of position while the camera moves, so they must not be touched. */}
      {isMoving && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  element: { position: 'absolute' },
});
