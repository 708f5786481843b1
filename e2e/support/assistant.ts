import type { Page } from '@playwright/test';
import { getButton, openCard } from './canvas';

export async function giveConsent(page: Page) {
  await getButton(page, 'Agree and continue').tap();
}

export async function openInterview(page: Page) {
  await getButton(page, 'New board').tap();
  await page.getByRole('button', { name: /^Start with the assistant/ }).tap();
}

export async function openPerspectivePicker(page: Page, cardTitle: string) {
  await openCard(page, cardTitle);
  await getButton(page, 'Get a perspective').tap();
}

export async function choosePerspective(page: Page, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${name}, `) }).tap();
}

export async function askBoard(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Ask about this board' }).fill(question);
  await getButton(page, 'Send question').tap();
}

/** Answers the next POST to a path that ends in `path` as the server does after a model timeout. */
export async function failNextRequest(page: Page, path: string) {
  const url = `**/api/v1/**/${path}`;
  await page.route(url, async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fulfill({ status: 504, json: { code: 'assistant_timeout', message: 'timeout' } });
    await page.unroute(url);
  });
}
