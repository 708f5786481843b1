import { createContext, useContext } from 'react';

import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { FallbackFont } from './fallbackFonts';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { PlatformSignIn } from './platformSignIn';
import type { ShareSheet } from './shareSheet';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';

/** Everything that an entry point supplies to `App`. */
export interface AppServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** The current session's token. */
  tokenStorage: TokenStorage;
  /** The tokens of ended sessions that the server has not revoked yet. */
  revocationStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  links: Links;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  systemSettings: SystemSettings;
  notifications: Notifications;
  /** Null on a platform that has no identity provider. */
  platformSignIn: PlatformSignIn | null;
  billing: Billing;
  /** Fonts that the canvas tries after its own. Empty where Skia can use system fonts. */
  fallbackFonts: readonly FallbackFont[];
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
