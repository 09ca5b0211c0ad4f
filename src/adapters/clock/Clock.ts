export interface Clock {
  /** Milliseconds since the Unix epoch, by the phone's possibly wrong clock. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns the function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
