import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '../design/toast';
import { useServices } from '../native/services';
import { parseLink, type LinkRoute } from '../navigation/linkRoutes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector } from '../state/hooks';
import { selectSessionStatus } from './sessionSlice';

/** Stored, because the system may close the app while the user fetches the sign-in email. */
const PENDING_ROUTE_KEY = 'session/pendingRoute';

/** Opens links and notifications. One that needs an account waits until sign-in has finished. */
export function useLinkRouting(): void {
  const { links, notifications, keyValueStorage } = useServices();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectSessionStatus);
  const [pendingRoute, setPendingRoute] = useState<LinkRoute | null>(null);

  const receiveRoute = useEffectEvent((route: LinkRoute | null) => {
    if (route === null) {
      return;
    }
    if (route.name !== 'SignIn') {
      setPendingRoute(route);
    } else if (status === 'signedOut') {
      navigation.navigate('SignIn', route.params);
    } else {
      showToast({ message: 'You’re already signed in. To switch accounts, sign out first.' });
    }
  });

  useEffect(() => links.subscribe(path => receiveRoute(parseLink(path))), [links]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ boardId, cardId }) =>
        receiveRoute({ name: 'Board', params: { boardId, openCardId: cardId } })
      ),
    [notifications]
  );

  useEffect(() => {
    void keyValueStorage.getItem(PENDING_ROUTE_KEY).then(json => {
      if (json !== null) {
        setPendingRoute(current => current ?? (JSON.parse(json) as LinkRoute));
      }
    });
  }, [keyValueStorage]);

  useEffect(() => {
    if (pendingRoute === null) {
      return;
    }
    if (status === 'signedIn') {
      setPendingRoute(null);
      void keyValueStorage.removeItem(PENDING_ROUTE_KEY);
      navigation.reset({ index: 1, routes: [{ name: 'Boards' }, pendingRoute] });
    } else {
      void keyValueStorage.setItem(PENDING_ROUTE_KEY, JSON.stringify(pendingRoute));
    }
  }, [keyValueStorage, navigation, pendingRoute, status]);
}
