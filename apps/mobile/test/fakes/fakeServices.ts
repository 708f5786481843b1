import type { AppServices } from '../../src/native/services';
import { FakeClipboard } from './fakeClipboard';
import { FakeFileStorage } from './fakeFileStorage';
import { FakeKeyValueStorage } from './fakeKeyValueStorage';
import { FakeLinks } from './fakeLinks';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifications } from './fakeNotifications';
import { FakeFilePicker, FakePhotoPicker } from './fakePickers';
import { FakeShareSheet } from './fakeShareSheet';
import { FakeSystemSettings } from './fakeSystemSettings';
import { FakeTokenStorage } from './fakeTokenStorage';
import { SandboxBilling } from './sandboxBilling';

export interface FakeServices extends AppServices {
  tokenStorage: FakeTokenStorage;
  revocationStorage: FakeTokenStorage;
  keyValueStorage: FakeKeyValueStorage;
  network: FakeNetwork;
  links: FakeLinks;
  clipboard: FakeClipboard;
  shareSheet: FakeShareSheet;
  photoPicker: FakePhotoPicker;
  filePicker: FakeFilePicker;
  fileStorage: FakeFileStorage;
  systemSettings: FakeSystemSettings;
  notifications: FakeNotifications;
  billing: SandboxBilling;
}

/** Passing the same result to a second `App` simulates a restart on the same device. */
export function createFakeServices(serverUrl = process.env.TEST_SERVER_URL!): FakeServices {
  return {
    serverUrl,
    tokenStorage: new FakeTokenStorage(),
    revocationStorage: new FakeTokenStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    network: new FakeNetwork(),
    links: new FakeLinks(),
    clipboard: new FakeClipboard(),
    shareSheet: new FakeShareSheet(),
    photoPicker: new FakePhotoPicker(),
    filePicker: new FakeFilePicker(),
    fileStorage: new FakeFileStorage(),
    systemSettings: new FakeSystemSettings(),
    notifications: new FakeNotifications(),
    platformSignIn: null,
    billing: new SandboxBilling(),
    fallbackFonts: [],
  };
}
