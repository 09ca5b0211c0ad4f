export interface AppLifecycle {
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
