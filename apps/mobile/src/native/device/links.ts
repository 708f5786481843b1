import { Linking } from 'react-native';

import type { Links } from '../links';

const SCHEME_PREFIX = 'holt://';

export function createLinks(serverUrl: string): Links {
  const prefixes = [SCHEME_PREFIX, `${serverUrl}/`];
  let hasReadLaunchUrl = false;

  return {
    subscribe(listener) {
      function handleUrl(url: string | null) {
        const prefix = prefixes.find(candidate => url?.startsWith(candidate));
        if (url !== null && prefix !== undefined) {
          listener(`/${url.slice(prefix.length)}`);
        }
      }

      // getInitialURL keeps returning the same URL, and a sign-in link works only once.
      if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        void Linking.getInitialURL().then(handleUrl);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
