import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { restoreSession } from './auth/session';
import { selectSessionStatus } from './auth/sessionSlice';
import { useLinkRouting } from './auth/useLinkRouting';
import { usePendingRevocations } from './auth/usePendingRevocations';
import { useSessionRefresh } from './auth/useSessionRefresh';
import { useReceiptSync } from './billing/useReceiptSync';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { usePhotoSync } from './photos/usePhotoSync';
import { useReminderSchedule } from './reminders/useReminderSchedule';
import { RootNavigator } from './screens/RootNavigator';
import { useAppliedAppearance } from './settings/appearance';
import { useAppDispatch, useAppSelector } from './state/hooks';
import { stopSync } from './sync/lifecycle';
import { SyncNotices } from './sync/SyncNotices';

function LinkRouter() {
  useLinkRouting();
  return null;
}

/** Background work and notices that last as long as a session. */
function SessionTasks() {
  useSessionRefresh();
  useReminderSchedule();
  usePhotoSync();
  useReceiptSync();
  return null;
}

export function AppContent() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const navigationTheme = useNavigationTheme();
  const { showBoundary } = useErrorBoundary();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useAppliedAppearance();
  usePendingRevocations();
  useEffect(() => {
    dispatch(restoreSession()).catch(showBoundary);
    return () => void dispatch(stopSync());
  }, [dispatch, showBoundary]);

  if (status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <RootNavigator />
      {isNavigationReady && <LinkRouter />}
      {status !== 'signedOut' && <SessionTasks />}
      {isNavigationReady && status === 'signedIn' && <SyncNotices />}
    </NavigationContainer>
  );
}
