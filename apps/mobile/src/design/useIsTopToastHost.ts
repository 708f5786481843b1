import { useEffect, useState } from 'react';

import { forgetToast } from './toast';

const layerOrder = { root: 0, screen: 1, sheet: 2 };

type ToastLayer = keyof typeof layerOrder;

interface Host {
  layer: ToastLayer;
  setIsTop: (isTop: boolean) => void;
}

/** Ordered by layer, then by mount time. */
let hosts: Host[] = [];

function setHosts(nextHosts: Host[]): void {
  hosts = nextHosts.sort((first, second) => layerOrder[first.layer] - layerOrder[second.layer]);
  hosts.forEach(host => host.setIsTop(host === hosts.at(-1)));
  if (hosts.length === 0) {
    forgetToast();
  }
}

/** True for exactly one of the mounted callers: the one that no other covers. */
export function useIsTopToastHost(layer: ToastLayer): boolean {
  const [isTop, setIsTop] = useState(false);
  useEffect(() => {
    const host = { layer, setIsTop };
    setHosts([...hosts, host]);
    return () => setHosts(hosts.filter(otherHost => otherHost !== host));
  }, [layer]);
  return isTop;
}
