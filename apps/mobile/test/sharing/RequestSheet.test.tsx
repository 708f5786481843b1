import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import '../support/failOnConsole';
import { RootToastHost } from '../../src/design/ToastHost';
import { RequestSheet } from '../../src/sharing/RequestSheet';

const TITLE = 'Remove Jon?';
const REQUEST_DURATION_MS = 1000;

function Confirmation({ isFailing }: { isFailing: boolean }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      {isOpen && (
        <RequestSheet
          title={TITLE}
          message="They lose access at once."
          confirmLabel="Remove"
          onConfirm={async closeSheet => {
            await new Promise<void>(resolve => setTimeout(resolve, REQUEST_DURATION_MS));
            if (isFailing) {
              throw new Error('request failed');
            }
            closeSheet();
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
      <RootToastHost />
    </>
  );
}

function startRequest({ isFailing = false } = {}) {
  render(<Confirmation isFailing={isFailing} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());

it('runs its exit animation after the request succeeds', async () => {
  startRequest();
  await advanceTime(REQUEST_DURATION_MS);

  expect(screen.getByTestId('closing-sheet', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('disables Cancel during the request', () => {
  startRequest();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('shows a failure once while it is open', async () => {
  startRequest({ isFailing: true });
  await advanceTime(REQUEST_DURATION_MS);

  expect(screen.getAllByText(/^Something went wrong/)).toHaveLength(1);
});

it('shows a failure as a toast after it was dismissed', async () => {
  startRequest({ isFailing: true });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(200);
  await advanceTime(REQUEST_DURATION_MS);

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
