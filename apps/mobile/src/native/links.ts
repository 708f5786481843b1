export interface Links {
  /**
   * Reports the path and query of each link that opens the app, such as `/join/abc`, including
   * the one that launched it. Returns the unsubscriber.
   */
  subscribe(listener: (path: string) => void): () => void;
}
