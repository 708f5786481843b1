import type { Page } from '@playwright/test';
import { getButton } from './canvas';

/** Starts on the Boards screen. */
export async function openImport(page: Page) {
  await getButton(page, 'New board').tap();
  await page.getByRole('button', { name: /^Import/ }).tap();
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).tap();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function importFile(page: Page, name: string, content: string | Buffer) {
  await openImport(page);
  await chooseFile(page, name, content);
}
