import type { ApiError } from '../api/errors';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { getRequestErrorMessage } from './messages';

interface RequestErrorBannerProps {
  error: ApiError;
  onRetry: () => void;
}

export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps) {
  return (
    <Banner
      tone="danger"
      message={getRequestErrorMessage(error)}
      action={<Button label="Try again" variant="link" size="small" onPress={onRetry} />}
    />
  );
}
