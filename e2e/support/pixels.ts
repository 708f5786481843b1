import type { Page } from '@playwright/test';
import type { Point } from './input';

const CHANNEL_TOLERANCE = 24;

/** Whether the screen shows `color` (`#RRGGBB`) at `point`, allowing for lossy image formats. */
export async function hasColorAt(page: Page, point: Point, color: string): Promise<boolean> {
  const clip = { x: Math.round(point.x), y: Math.round(point.y), width: 1, height: 1 };
  const channels = await page.evaluate(
    async base64 => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(await response.blob()), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    (await page.screenshot({ clip })).toString('base64')
  );
  return [...Buffer.from(color.slice(1), 'hex')].every(
    (expected, index) => Math.abs(channels[index] - expected) <= CHANNEL_TOLERANCE
  );
}
