import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';

import type { AppServices } from '../services';
import { unavailableBilling } from './billing';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { createLinks } from './links';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { platformSignIn } from './platformSignIn';
import { shareSheet } from './shareSheet';
import { createTokenStorage } from './tokenStorage';

export function createDeviceServices(serverUrl: string): AppServices {
  // The default reachability check polls a third-party host; the socket already probes the server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    serverUrl,
    tokenStorage: createTokenStorage('holt.sessionToken'),
    revocationStorage: createTokenStorage('holt.pendingRevocations'),
    keyValueStorage: createAsyncStorage('holt'),
    network: {
      subscribe: listener =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    links: createLinks(serverUrl),
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: async text => Clipboard.setString(text),
    },
    shareSheet,
    photoPicker,
    filePicker,
    fileStorage,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    notifications: createNotifications(),
    platformSignIn,
    billing: unavailableBilling,
    fallbackFonts: [],
  };
}
