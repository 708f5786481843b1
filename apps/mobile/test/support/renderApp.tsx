import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { TestAccount } from '../../../../scripts/testAccount';
import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

interface RenderAppOptions {
  /** Starts signed in to this account. */
  account?: TestAccount;
  /** Pass an earlier result to restart the app on the same device. */
  services?: FakeServices;
}

/** Renders the whole app against the real test server, with fake device services. */
export async function renderApp({
  account,
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  if (account) {
    await services.tokenStorage.writeToken(account.token);
  }
  render(<App services={services} />);
  // Replies from a real server arrive outside act(); tests wait for their effects instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return services;
}

/** A closing sheet covers the screen, and runs the chosen action once it has gone. */
async function waitForSheetExit() {
  await waitFor(() =>
    expect(screen.queryAllByTestId('closing-sheet', { includeHiddenElements: true }).length).toBe(0)
  );
}

/** Waits for an enabled control, then presses it. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitForSheetExit();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
