import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

/**
 * Merges the calls of one event loop iteration into one call of `runBatch`, which returns the results
 * in the order of its inputs. Nothing is cached, and an idle server adds no delay.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input) => loader.load(input);
}
