import type { ApiError } from '../api/errors';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { useIsOnline } from '../sync/hooks';
import { getRequestErrorMessage } from './messages';

interface RequestErrorBannerProps {
  error: ApiError;
  onRetry: () => void;
}

export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps) {
  const isOnline = useIsOnline();
  return (
    <Banner
      tone="danger"
      message={getRequestErrorMessage(error)}
      action={
        isOnline && <Button label="Try again" variant="link" size="small" onPress={onRetry} />
      }
    />
  );
}
