import { useMutation } from '@tanstack/react-query';

import { lookUpToken } from '@/services/sync/tokenLookup';
import { isWellFormedToken } from '@/utils/tokens';

function fetchScanResult(token) {
  return isWellFormedToken(token) ? lookUpToken(token) : { state: 'unknown' };
}

/** A mutation that looks up a scanned token. The callbacks of `mutate` run only for the latest of overlapping scans. */
export function useTokenLookup() {
  return useMutation({ mutationFn: fetchScanResult, gcTime: 0 });
}
