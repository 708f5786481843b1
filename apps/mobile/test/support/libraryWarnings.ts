/** Development-only warnings that a library causes and the app cannot prevent. */
export const LIBRARY_WARNINGS = [
  // @gorhom/bottom-sheet 5.2 passes dependency arrays to Reanimated's hooks, which ignore them.
  '[Reanimated] Dependencies should only be used on the web',
];
