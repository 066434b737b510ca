export interface Network {
  /** Calls `listener` with the current state and with each change. Returns a function that unsubscribes. */
  subscribeToConnection: (listener: (isOnline: boolean) => void) => () => void;
}
