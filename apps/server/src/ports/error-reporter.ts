export interface ErrorContext {
  userId?: string;
  taskName?: string;
  /** Whether the error ends the process. */
  isCrash?: boolean;
}

export interface ErrorReporter {
  /** Returns at once and never throws; a report that cannot be delivered is dropped. */
  reportError: (error: unknown, context: ErrorContext) => void;
  flushReports: () => Promise<void>;
}
