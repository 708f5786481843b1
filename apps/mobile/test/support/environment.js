import http from 'node:http';

import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

// Compiling modules can block a test for longer than the server keeps an idle connection open.
http.globalAgent = new http.Agent({ keepAlive: false });

/** Clears the timeouts that outlive a test file, such as RTK Query's 60 s cache expiry. */
export default class TestEnvironment extends SkiaEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    const setTrackedTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
    this.global.setTimeout = setTrackedTimeout;
  }

  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
}
