/** Both functions return at once and never throw; a report that cannot be delivered is dropped. */
export interface ErrorReporter {
  reportError: (error: unknown) => void;
  /** Attaches `userId` to later reports, crashes included. */
  setUserId: (userId: string | undefined) => void;
}
