import { useRecordList } from '@/hooks/sync/useRecordList';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { matchesVisitParams } from '@/utils/visits';

/** Lists the visits that match `params`, the query parameters of `GET /visits`. Queued visits are included. */
export function useVisits(params) {
  const { getDayKey } = useDateFormat();

  return useRecordList({
    resource: 'visits',
    params,
    matchesRecord: (visit) => matchesVisitParams(visit, params, getDayKey),
  });
}
