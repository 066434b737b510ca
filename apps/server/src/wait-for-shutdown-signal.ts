/** The listener stays, because a process under npm receives SIGTERM twice: from the supervisor and from npm. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
}
