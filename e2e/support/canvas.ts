import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from '../../scripts/testAccount';
import { InputDevice, interpolatePoints, type Point } from './input';

const KIND_PATTERN = '(Idea|Sticky note|Checklist|Photo|Shape|Cluster)';

function escapePattern(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The accessibility element of a card that is on screen. */
export function getCard(page: Page, title: string) {
  const name = new RegExp(`^${KIND_PATTERN}: ${escapePattern(title)}(\\. |$)`);
  return page.getByRole('button', { name });
}

export function getZoomButton(page: Page) {
  return page.getByRole('button', { name: /^Zoom / });
}

export async function waitForCameraRest(page: Page) {
  await expect(page.getByTestId('board-canvas')).toHaveAttribute('aria-busy', 'false');
}

/** Opens a board from the Boards screen. */
export async function openBoard(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${escapePattern(title)}`) }).tap();
  await waitForCameraRest(page);
}

export async function openCard(page: Page, title: string) {
  await getCard(page, title).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function chooseMenuItem(page: Page, label: string) {
  await getButton(page, 'Board menu').tap();
  await page.getByRole('dialog').getByRole('button', { name: label }).tap();
}

/** Waits until the element can be touched, which it cannot while the camera moves. */
export async function getCenter(element: Locator): Promise<Point> {
  await element.tap({ trial: true });
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export function addOffset(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

/**
 * Puts a finger down and moves it along `path`, without lifting it. The first move is sent with
 * the press, so that a slow machine cannot turn the press into a long press.
 */
export async function startSwipe(page: Page, [start, next, ...path]: Point[]) {
  const input = await InputDevice.connect(page);
  await Promise.all([input.sendTouch('touchStart', [start]), input.sendTouch('touchMove', [next])]);
  for (const point of path) await input.sendTouch('touchMove', [point]);
  return input;
}

export async function swipe(page: Page, start: Point, end: Point) {
  const input = await startSwipe(page, interpolatePoints(start, end, 3));
  await input.sendTouch('touchEnd');
}

export async function dragElement(element: Locator, offset: Point) {
  const start = await getCenter(element);
  await swipe(element.page(), start, addOffset(start, offset));
}

export async function dragCard(page: Page, title: string, offset: Point) {
  await dragElement(getCard(page, title), offset);
}

/** Draws with one finger; the pen tool must be active. */
export async function drawStroke(page: Page, start: Point, end: Point) {
  await (await InputDevice.connect(page)).dragFingers(interpolatePoints(start, end));
}

/** Pinches about `center` until the zoom is `scale` times what it was. */
export async function pinch(page: Page, center: Point, scale: number) {
  const startDistance = scale > 1 ? 240 / scale : 240;
  await (await InputDevice.connect(page)).pinch(center, startDistance, startDistance * scale);
  await waitForCameraRest(page);
}

/** The records of one table that the server holds and has not deleted. */
export async function listSavedRecords(account: TestAccount, boardId: string, table: string) {
  const board = await account.getBoard(boardId);
  return board[table].filter((record: { deletedAt: string | null }) => !record.deletedAt);
}
