import { useCallback, useState } from 'react';

import { toApiError, type ApiError } from './errors';

/** Tracks the progress and failure of a request that RTK Query does not send. */
export function useRequest() {
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  const runRequest = useCallback(async (request: () => Promise<unknown>) => {
    setIsLoading(true);
    setError(null);
    try {
      await request();
    } catch (cause) {
      setError(toApiError(cause));
    } finally {
      setIsLoading(false);
    }
  }, []);
  const clearError = useCallback(() => setError(null), []);

  return { runRequest, clearError, isLoading, error };
}
