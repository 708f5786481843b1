import type { Clipboard } from '../../src/native/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  async readText() {
    return this.text;
  }

  async writeText(text: string) {
    this.text = text;
  }
}
