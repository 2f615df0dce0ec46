/** Callers share one run of `task`. The call after a failure runs it again. */
export function memoizeSuccess<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => {
    result ??= task().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
