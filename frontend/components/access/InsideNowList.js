import { router } from 'expo-router';

import { useVisits } from '@/hooks/visits/useVisits';
import { GUEST_TYPES } from '@/utils/visits';

import OpenVisitList from './OpenVisitList';

export default function InsideNowList() {
  const visitsQuery = useVisits({ type: GUEST_TYPES, active: true });

  return <OpenVisitList query={visitsQuery} onSelect={(visitId) => router.navigate(`/visits/${visitId}`)} />;
}
