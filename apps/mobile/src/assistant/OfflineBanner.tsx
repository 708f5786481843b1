import { OFFLINE_NOTICE } from '../api/errorMessages';
import { Banner } from '../design/Banner';

export function OfflineBanner() {
  return <Banner icon="cloud-off-outline" message={OFFLINE_NOTICE} />;
}
