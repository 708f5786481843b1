import type { CDPSession, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export function interpolatePoints(start: Point, end: Point, stepCount = 8): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

/** Real touch and pen input, sent through the Chrome DevTools Protocol. */
export class InputDevice {
  private constructor(private readonly session: CDPSession) {}

  static async connect(page: Page) {
    return new InputDevice(await page.context().newCDPSession(page));
  }

  /** `points` lists every finger that is down; its index identifies the finger. */
  async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[] = []
  ) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async sendPen(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', point: Point, force = 0.5) {
    await this.session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  }

  /** Moves one finger along each path at the same time. Paths must have equal lengths. */
  async dragFingers(...paths: Point[][]) {
    for (const index of paths[0].keys()) {
      await this.sendTouch(
        index === 0 ? 'touchStart' : 'touchMove',
        paths.map(path => path[index])
      );
    }
    await this.sendTouch('touchEnd');
  }

  async pinch(center: Point, startDistance: number, endDistance: number) {
    const getPath = (direction: number) =>
      interpolatePoints(
        { x: center.x + (direction * startDistance) / 2, y: center.y },
        { x: center.x + (direction * endDistance) / 2, y: center.y },
        16
      );
    await this.dragFingers(getPath(-1), getPath(1));
  }

  async drawWithPen(path: Point[], force = 0.5) {
    await this.sendPen('mousePressed', path[0], force);
    for (const point of path.slice(1)) await this.sendPen('mouseMoved', point, force);
    await this.sendPen('mouseReleased', path.at(-1)!, 0);
  }
}
