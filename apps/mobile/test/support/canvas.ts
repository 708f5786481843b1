import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Activates a card or one of its buttons as a screen reader does. `longpress` selects a card. */
export async function activateCanvasElement(
  name: string | RegExp,
  { role = 'button', actionName = 'activate' } = {}
) {
  const element = await screen.findByRole(role, { name });
  if (Platform.OS === 'ios' && actionName === 'activate') {
    fireEvent(element, 'accessibilityTap');
  } else {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}
