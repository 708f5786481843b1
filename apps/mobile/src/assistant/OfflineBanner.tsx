import { Banner } from '../design/Banner';
import { OFFLINE_NOTICE } from './messages';

export function OfflineBanner() {
  return <Banner icon="cloud-off-outline" message={OFFLINE_NOTICE} />;
}
