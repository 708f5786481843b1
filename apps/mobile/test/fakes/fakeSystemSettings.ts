import type { SystemSettings } from '../../src/native/systemSettings';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async openAppSettings() {
    this.openCount += 1;
  }
}
