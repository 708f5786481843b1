import type { Page, Route } from '@playwright/test';

type RouteHandler = (route: Route) => Promise<void>;

/** Keeps matching requests pending until `release`, whose handler then answers all of them. */
export async function holdRequests(page: Page, url: string, method = 'GET') {
  let release: (handler: RouteHandler) => void;
  const handler = new Promise<RouteHandler>(resolve => (release = resolve));
  await page.route(url, async route =>
    route.request().method() === method ? (await handler)(route) : route.fallback()
  );
  return { release };
}
