import { getStateFromPath } from '@react-navigation/native';
import { validate as isUuid } from 'uuid';

import type { RootStackParamList } from './routes';

const LINK_CONFIG = {
  screens: { SignIn: 'sign-in/:token', Join: 'join/:token', Board: 'boards/:boardId' },
};

export type LinkRoute =
  | { name: 'SignIn' | 'Join'; params: { token: string } }
  | { name: 'Board'; params: RootStackParamList['Board'] };

/** Returns null for a path that the app does not handle. Unknown query parameters are dropped. */
export function parseLink(path: string): LinkRoute | null {
  const route = getStateFromPath(path, LINK_CONFIG)?.routes[0];
  const { token, boardId, focusCardId }: Record<string, unknown> = { ...route?.params };

  if ((route?.name === 'SignIn' || route?.name === 'Join') && typeof token === 'string') {
    return { name: route.name, params: { token } };
  }
  if (route?.name === 'Board' && typeof boardId === 'string' && isUuid(boardId)) {
    return {
      name: 'Board',
      params: typeof focusCardId === 'string' ? { boardId, openCardId: focusCardId } : { boardId },
    };
  }
  return null;
}
