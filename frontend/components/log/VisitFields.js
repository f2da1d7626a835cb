import { useTranslation } from 'react-i18next';

import DetailList from '@/components/ui/DetailList';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

/** @param {{visit: import('@/services/api/schema').components['schemas']['Visit']}} props */
export default function VisitFields({ visit }) {
  const { t } = useTranslation('log');
  const { formatDayTime, formatDuration } = useDateFormat();
  const typeText = t(`access:personTypes.${visit.personType}`);
  const isExitUnrecorded = visit.status === 'closed' && !visit.exitAt;

  return (
    <DetailList
      items={[
        { label: t('access:fields.name'), value: visit.name },
        { label: t('filters.type'), value: visit.passId ? t('detail.withPass', { type: typeText }) : typeText },
        { label: t('access:fields.company'), value: visit.company },
        { label: t('common:units.unit'), value: visit.unitLabel },
        { label: t('detail.entry'), value: formatDayTime(visit.entryAt) },
        { label: t('detail.entryStaff'), value: `${visit.entryStaffName} · ${visit.entryGateName}` },
        visit.exitAt && { label: t('detail.exit'), value: formatDayTime(visit.exitAt) },
        visit.exitAt && { label: t('detail.exitStaff'), value: `${visit.exitStaffName} · ${visit.exitGateName}` },
        isExitUnrecorded
          ? { label: t('detail.exit'), value: t('detail.notRecorded') }
          : { label: t('detail.duration'), value: formatDuration(visit.entryAt, visit.exitAt ?? undefined) },
        { label: t('access:fields.note'), value: visit.note },
      ]}
    />
  );
}
