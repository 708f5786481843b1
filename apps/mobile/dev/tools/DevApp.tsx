import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { deleteCachedAccount } from '../../src/auth/accountCache';
import { Chip } from '../../src/design/Chip';
import { SectionHeader } from '../../src/design/SectionHeader';
import { Sheet } from '../../src/design/Sheet';
import { spacing } from '../../src/design/tokens';
import type { AppServices } from '../../src/native/services';
import { DevInbox } from './DevInbox';
import { observeServices } from './observeServices';
import { TestLogins } from './TestLogins';

interface DevAppProps {
  services: AppServices;
  /** Registers the platform's shortcut for opening the tools while signed in. */
  registerShortcut: (openTools: () => void) => void;
}

/** The app, plus test logins and the development server's inbox. */
export function DevApp({ services, registerShortcut }: DevAppProps) {
  const [hasToken, setHasToken] = useState(true);
  const [isOpen, setIsOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const [{ observedServices, openLink }] = useState(() => observeServices(services, setHasToken));

  useEffect(() => registerShortcut(() => setIsOpen(true)), [registerShortcut]);

  async function relaunchWithToken(token: string) {
    await deleteCachedAccount(services.keyValueStorage);
    await observedServices.tokenStorage.writeToken(token);
    setIsOpen(false);
    setLaunchCount(count => count + 1);
  }

  return (
    <SafeAreaProvider>
      <App key={launchCount} services={observedServices} />
      {!hasToken && (
        <SafeAreaView edges={['top', 'right']} style={styles.corner}>
          <Chip
            icon="wrench-outline"
            label="Dev"
            aria-label="Developer tools"
            variant="dashed"
            onPress={() => setIsOpen(true)}
          />
        </SafeAreaView>
      )}
      <Sheet isOpen={isOpen} title="Developer tools" onClose={() => setIsOpen(false)}>
        {!hasToken && (
          <>
            <SectionHeader title="Test logins" />
            <TestLogins serverUrl={services.serverUrl} onToken={relaunchWithToken} />
          </>
        )}
        <SectionHeader title="Inbox" />
        <DevInbox
          serverUrl={services.serverUrl}
          onOpenLink={path => {
            setIsOpen(false);
            openLink(path);
          }}
        />
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
