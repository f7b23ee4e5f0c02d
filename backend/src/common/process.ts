/** Starts a program, and calls the function that it returns at the first SIGINT or SIGTERM. */
export function runUntilStopped(start: () => Promise<() => Promise<void>>): void {
  start().then((stop) => {
    // A terminal and npm each pass Ctrl-C on, so the signal can arrive twice.
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        stopping ??= stop().then(() => process.exit(0), exitWithError);
      });
    }
  }, exitWithError);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
