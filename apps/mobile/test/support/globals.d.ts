import type { TestServer } from '../../../../scripts/testServer';

declare global {
  /** Passed from Jest's global set-up to its teardown. */
  var testServer: TestServer;
  var IS_REACT_ACT_ENVIRONMENT: boolean;
}
