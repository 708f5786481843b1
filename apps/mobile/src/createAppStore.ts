import { v4 as generateUuid } from 'uuid';

import { createApiClient } from './api/client';
import { createCredentials } from './api/credentials';
import { endSession } from './auth/session';
import type { AppServices } from './native/services';
import { createStore, type AppStore } from './state/store';

export function createAppStore(services: AppServices): AppStore {
  const credentials = createCredentials(() => void store.dispatch(endSession('refused')));
  const store = createStore({
    services,
    credentials,
    apiClient: createApiClient(services.serverUrl, credentials),
    sync: { session: null, stopSession: null },
    clock: Date,
    generateId: () => generateUuid(),
  });
  return store;
}
