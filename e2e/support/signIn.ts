import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getSignInMessage } from '../../scripts/testInbox';

/** Submits `email` on the Sign-in screen and returns the code and link that were sent to it. */
export async function requestSignInEmail(page: Page, email = `${randomUUID()}@example.com`) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return getSignInMessage(email.trim().toLowerCase());
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
