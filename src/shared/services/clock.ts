export interface Clock {
  getNowMs(): number;
  /** Calls `listener` when the time may have jumped. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
