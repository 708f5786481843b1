import { format } from 'node:util';

import { LIBRARY_WARNINGS } from './libraryWarnings';

const EXPECTED_WARNINGS = [
  ...LIBRARY_WARNINGS,
  // From @gorhom/bottom-sheet: the test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
];

let messages: string[] = [];

function recordMessage(...parts: unknown[]): void {
  const message = format(...parts);
  if (!EXPECTED_WARNINGS.some(warning => message.startsWith(warning))) {
    messages.push(message);
  }
}

// A test that expects a message replaces the method with `jest.spyOn`.
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
