import type { Dependencies } from './dependencies.ts';

/**
 * Replaces Node's default for an uncaught exception, which prints the unredacted error to stderr.
 * Node raises an unhandled rejection as an uncaught exception, as long as `unhandledRejection` has no listener.
 */
export function registerCrashHandler({ logger, errorReporter }: Dependencies): void {
  process.on('uncaughtException', (error, origin) => {
    // Set first, because a graceful shutdown may call `process.exit()` during the flush.
    process.exitCode = 1;
    logger.fatal({ err: error, origin }, 'process crashed');
    errorReporter.reportError(error, { isCrash: true });
    void errorReporter.flushReports().finally(() => process.exit());
  });
}
