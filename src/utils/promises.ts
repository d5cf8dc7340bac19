export function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, timeoutMs));
}

/** Returns a function that runs operations one at a time, in the order of its calls. */
export function createOperationQueue(): <Result>(
  operation: () => Promise<Result>,
) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    // The caller receives the rejection through `result`.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
