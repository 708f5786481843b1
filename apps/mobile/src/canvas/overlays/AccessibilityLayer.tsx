import { memo, useDeferredValue } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { CanvasSession } from '../CanvasSession';
import { getCenter } from '../geometry';
import type { AccessibleElement } from '../scene/accessibleElements';
import { useCanvasView } from '../useCanvasSession';

/** VoiceOver activates through `onAccessibilityTap`, and would list this as a custom action. */
const BUTTON_ACTIONS = Platform.OS === 'ios' ? [] : [{ name: 'activate' }];
const CARD_ACTIONS = [...BUTTON_ACTIONS, { name: 'longpress', label: 'Select' }];

interface AccessibilityLayerProps {
  session: CanvasSession;
}

interface ElementViewProps extends AccessibilityLayerProps {
  element: AccessibleElement;
}

interface ElementListProps extends AccessibilityLayerProps {
  elements: readonly AccessibleElement[];
}

function ElementView({ session, element }: ElementViewProps) {
  const { target, label, isChecked, screenRect } = element;
  const { x: left, y: top, width, height } = screenRect;

  function sendInput(type: 'tap' | 'longPress') {
    session.inputHandler.handleEvent({ type, target, point: getCenter(target.rect) });
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    sendInput(nativeEvent.actionName === 'longpress' ? 'longPress' : 'tap');
  }

  return (
    <View
      accessible
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityActions={target.kind === 'card' ? CARD_ACTIONS : BUTTON_ACTIONS}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={() => sendInput('tap')}
      style={[styles.element, { left, top, width, height }]}
    />
  );
}

const MemoizedElementView = memo(
  ElementView,
  (previous, next) => JSON.stringify(previous.element) === JSON.stringify(next.element)
);

const ElementList = memo(function ElementList({ session, elements }: ElementListProps) {
  return elements.map(element => (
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
  const latestElements = useCanvasView(session, 'elements');
  // A zoomed-out view has a hundred elements, which must not delay the frame that shows them.
  const elements = useDeferredValue(latestElements);
  const isBusy = isMoving || elements !== latestElements;
  return (
    <View testID="board-canvas" aria-busy={isBusy} style={StyleSheet.absoluteFill}>
      <ElementList session={session} elements={elements} />
      {/* The elements are out of position while the camera moves, so they must not be touched. */}
      {isMoving && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  element: { position: 'absolute' },
});
