import http from 'node:http';

import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

// Compiling modules can block a test for longer than the server keeps an idle connection open.
http.globalAgent = new http.Agent({ keepAlive: false });

/** Lets no timer outlive its test file, such as RTK Query's 60 s cache expiry. */
export default class TestEnvironment extends SkiaEnvironment {
  timers = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => this.trackTimer(setTimeout(...parameters));
    this.global.setInterval = (...parameters) => this.trackTimer(setInterval(...parameters));
  }

  trackTimer(timer) {
    // A reply that arrives after the last test can still start a timer.
    if (this.isTornDown) {
      clearTimeout(timer);
    } else {
      this.timers.push(timer);
    }
    return timer;
  }

  async teardown() {
    this.isTornDown = true;
    this.timers.splice(0).forEach(clearTimeout);
    await super.teardown();
  }
}
