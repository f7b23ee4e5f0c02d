export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createMutex(): RunExclusive {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    previous = result.catch(() => undefined);
    return result;
  };
}
