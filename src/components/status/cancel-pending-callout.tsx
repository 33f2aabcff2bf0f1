import { Callout } from '@/components/common/callout';
import { useDebounced } from '@/hooks/use-debounced';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

// A cancel that goes straight through should not flash a warning.
const ROUND_TRIP_MS = 600;

export function CancelPendingCallout() {
  const pending = useStored('announcement', (state) => state.cancelPending);
  return useDebounced(pending, ROUND_TRIP_MS) && pending ? (
    <Callout>{t('status.cancelPending')}</Callout>
  ) : null;
}
