import type { AppServices } from '../../src/native/services';

/** Wraps `services` so that the developer tools can see sign-outs and deliver links. */
export function observeServices(services: AppServices, onTokenChange: (hasToken: boolean) => void) {
  const { tokenStorage, links } = services;
  let linkListener: ((path: string) => void) | null = null;

  const observedServices: AppServices = {
    ...services,
    tokenStorage: {
      async readToken() {
        const token = await tokenStorage.readToken();
        onTokenChange(token !== null);
        return token;
      },
      writeToken: token => tokenStorage.writeToken(token).then(() => onTokenChange(true)),
      deleteToken: () => tokenStorage.deleteToken().then(() => onTokenChange(false)),
    },
    links: {
      subscribe(listener) {
        linkListener = listener;
        return links.subscribe(listener);
      },
    },
  };

  return { observedServices, openLink: (path: string) => linkListener?.(path) };
}
