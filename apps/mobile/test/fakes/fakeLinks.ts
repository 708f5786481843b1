import type { Links } from '../../src/native/links';

export class FakeLinks implements Links {
  private listener: ((path: string) => void) | null = null;
  private launchPath: string | null = null;

  subscribe(listener: (path: string) => void) {
    this.listener = listener;
    if (this.launchPath !== null) {
      listener(this.launchPath);
      this.launchPath = null;
    }
    return () => {
      this.listener = null;
    };
  }

  /** Delivers `path` to the running app, or else to the next one that starts. */
  openLink(path: string) {
    if (this.listener === null) {
      this.launchPath = path;
    } else {
      this.listener(path);
    }
  }
}
