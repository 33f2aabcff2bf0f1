import { type Department } from '@balise/contract/department';
import { MINUTE_MS } from '@balise/contract/geneva-time';
import { isOpenAt } from '@balise/contract/opening-hours';

import { t } from '@/lib/i18n';

import { useNow } from './use-now';
import { useStored } from './use-stored';

/** Why no notice can be sent for an arrival in `etaMinutes`, or null if one can. */
export function useAnnounceObstacle(department: Department, etaMinutes = 0): string | null {
  const online = useStored('device', (device) => device.online);
  const arrival = useNow() + etaMinutes * MINUTE_MS;
  if (!isOpenAt(department.schedule, arrival)) return t('announce.obstacle.closed');
  if (!online) return t('announce.obstacle.offline');
  return department.acceptsAnnouncements ? null : t('announce.obstacle.notAccepting');
}
