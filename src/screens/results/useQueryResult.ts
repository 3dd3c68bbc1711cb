import { useEffect, useState } from 'react';

interface QueryResult<Value> {
  /** `value` and `error` are both absent while the query runs. */
  value?: Value;
  error?: unknown;
  retryQuery: () => void;
}

/** Runs `query` whenever its identity changes, and aborts it when its result is no longer needed. */
export function useQueryResult<Value>(query: (signal: AbortSignal) => Promise<Value>): QueryResult<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ query: typeof query; value?: Value; error?: unknown } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    query(controller.signal).then(
      (value) => !controller.signal.aborted && setOutcome({ query, value }),
      (error: unknown) => !controller.signal.aborted && setOutcome({ query, error }),
    );
    return () => controller.abort();
  }, [query, attemptCount]);

  function retryQuery(): void {
    setOutcome(null);
    setAttemptCount(attemptCount + 1);
  }

  return outcome?.query === query ? { value: outcome.value, error: outcome.error, retryQuery } : { retryQuery };
}
