import { useLocalSearchParams } from 'expo-router';

import EntryForm from '@/components/access/EntryForm';

export default function AccessFormScreen() {
  const params = useLocalSearchParams();

  return <EntryForm key={params.passId ?? params.residentId} initialValues={params} />;
}
