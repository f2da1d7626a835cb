import { useInfiniteQuery } from '@tanstack/react-query';

import { buildPagedQuery } from '@/services/api/pagination';

/** Lists the calls to `unitId`, or to every unit without one. */
export function useRecentCalls(unitId) {
  const params = { unitId };
  return useInfiniteQuery(buildPagedQuery({ queryKey: ['calls', 'list', params], path: '/calls', params }));
}
