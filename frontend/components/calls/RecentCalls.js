import { useTranslation } from 'react-i18next';

import QueryList from '@/components/ui/QueryList';
import SectionLabel from '@/components/ui/SectionLabel';
import { useRecentCalls } from '@/hooks/calls/useRecentCalls';

import CallRow from './CallRow';

export default function RecentCalls({ onSelect }) {
  const { t } = useTranslation('calls');
  const callsQuery = useRecentCalls();

  return (
    <>
      <SectionLabel>{t('recent.title')}</SectionLabel>
      <QueryList
        query={callsQuery}
        renderItem={({ item }) => <CallRow call={item} onSelect={onSelect} />}
        empty={{ icon: 'call-outline', title: t('recent.emptyTitle'), message: t('recent.emptyMessage') }}
      />
    </>
  );
}
