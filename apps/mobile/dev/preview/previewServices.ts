import { showToast } from '../../src/design/toast';
import type { Links } from '../../src/native/links';
import type { Network } from '../../src/native/network';
import type { AppServices } from '../../src/native/services';
import type { ShareSheet } from '../../src/native/shareSheet';
import { FakeNotifications } from '../../test/fakes/fakeNotifications';
import { FakeSystemSettings } from '../../test/fakes/fakeSystemSettings';
import { SandboxBilling } from '../../test/fakes/sandboxBilling';
import { browserFileStorage, createBlob } from './browserFileStorage';
import { browserFilePicker, browserPhotoPicker } from './browserPickers';
import { browserKeyValueStorage, createBrowserTokenStorage } from './browserStorage';
import { fallbackFonts } from './fallbackFonts';

const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Treats the page's own path as the link that launched the app, once. */
const links: Links = {
  subscribe(listener) {
    const path = location.pathname + location.search;
    history.replaceState(null, '', '/');
    listener(path);
    return () => {};
  },
};

const shareSheet: ShareSheet = {
  async shareText({ text }) {
    await navigator.clipboard.writeText(text);
    showToast({ message: 'Copied. On a phone, the share sheet opens here.' });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const href = URL.createObjectURL(createBlob(content, encoding, mimeType));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: async () => {},
};

/** Opening the preview with `?store=empty` shows the paywall as a release with no store does. */
function createBilling(): SandboxBilling {
  const billing = new SandboxBilling();
  if (new URLSearchParams(location.search).get('store') === 'empty') {
    billing.products = [];
  }
  return billing;
}

export function createPreviewServices(serverUrl: string): AppServices {
  return {
    serverUrl,
    tokenStorage: createBrowserTokenStorage('holt.sessionToken'),
    revocationStorage: createBrowserTokenStorage('holt.pendingRevocations'),
    keyValueStorage: browserKeyValueStorage,
    network,
    links,
    clipboard: navigator.clipboard,
    shareSheet,
    photoPicker: browserPhotoPicker,
    filePicker: browserFilePicker,
    fileStorage: browserFileStorage,
    systemSettings: new FakeSystemSettings(),
    notifications: new FakeNotifications(),
    platformSignIn: null,
    billing: createBilling(),
    fallbackFonts,
  };
}
