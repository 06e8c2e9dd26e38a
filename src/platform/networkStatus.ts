export interface NetworkStatus {
  /** Calls `listener` on each change of connectivity. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
