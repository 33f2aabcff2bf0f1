import { BUNDLED_DEPARTMENTS } from '@/models/bundled-departments';

import { useApp } from './use-app';
import { useLiveQuery } from './use-live-query';
import { useStored } from './use-stored';

/** Answers at once from the phone's cache, which each refresh writes to. */
export function useDepartments() {
  const { backend } = useApp().services;
  const { departments, occupancy, keepDepartments, keepOccupancy } = useStored(
    'waits',
    (waits) => waits
  );
  const cacheRead = useStored('device', (device) => device.ready);
  const query = useLiveQuery(['waits'], () =>
    Promise.all([
      backend.listDepartments().then(keepDepartments),
      backend.listOccupancy().then(keepOccupancy),
    ])
  );
  return {
    departments: departments ?? BUNDLED_DEPARTMENTS,
    occupancy,
    loadingFirst: departments === null && (!cacheRead || (query.isFetching && !query.isFetched)),
    failed: query.isError,
    refresh: query.refetch,
  };
}
