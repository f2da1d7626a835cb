import { useDebounce } from 'use-debounce';

import { useRecordList } from '@/hooks/sync/useRecordList';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { matchesVisitParams } from '@/utils/visits';

const SEARCH_DEBOUNCE_MS = 200;

/** Lists the visits that match the query parameters of `GET /visits`, queued ones included. */
export function useVisits({ q = '', ...filters }) {
  const { getDayKey } = useDateFormat();
  const [searchText] = useDebounce(q.trim(), SEARCH_DEBOUNCE_MS);
  const params = { ...filters, q: searchText };

  return useRecordList({
    resource: 'visits',
    params,
    matchesRecord: (visit) => matchesVisitParams(visit, params, getDayKey),
  });
}
