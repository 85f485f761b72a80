/** Rejects with `createError()` unless `operation` settles within `timeoutMs`. Cancels nothing. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
