import { Linking } from 'react-native';

import type { Links } from '../links';

const SCHEME_PREFIX = 'holt://';

export function createLinks(serverUrl: string): Links {
  const prefixes = [SCHEME_PREFIX, `${serverUrl}/`];
  let lastLaunchUrl: string | null = null;

  return {
    subscribe(listener) {
      function handleUrl(url: string | null) {
        const prefix = prefixes.find(candidate => url?.startsWith(candidate));
        if (url !== null && prefix !== undefined) {
          listener(`/${url.slice(prefix.length)}`);
        }
      }

      // getInitialURL keeps returning the same URL, and a sign-in link works only once. On Android
      // the process can outlive its activity, and the next activity has its own launch URL.
      void Linking.getInitialURL().then(url => {
        if (url !== lastLaunchUrl) {
          lastLaunchUrl = url;
          handleUrl(url);
        }
      });
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
