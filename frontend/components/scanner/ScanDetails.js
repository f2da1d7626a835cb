import { useTranslation } from 'react-i18next';

import DetailList from '@/components/ui/DetailList';
import ListRow from '@/components/ui/ListRow';
import Note from '@/components/ui/Note';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { useFeatures } from '@/hooks/ui/useFeatures';

export default function ScanDetails({ result: { pass, resident, openVisit, pendingParcelCount, oldestParcelAt } }) {
  const { t } = useTranslation('scanner');
  const { formatDayTime, formatTimeOrMoment } = useDateFormat();
  const { hasParcels } = useFeatures();

  return (
    <>
      {pass && (
        <DetailList
          items={[
            { label: t('result.guest'), value: pass.guestName },
            { label: t('result.hostUnit'), value: pass.unitLabel },
            { label: t('result.validFrom'), value: formatDayTime(pass.validFrom) },
            { label: t('result.validUntil'), value: formatDayTime(pass.validTo) },
            { label: t('result.entries'), value: t('result.uses', { uses: pass.uses, maxUses: pass.maxUses }) },
          ]}
        />
      )}
      {resident && hasParcels && pendingParcelCount > 0 && (
        <ListRow
          icon="cube"
          tone="parcels"
          title={t('result.parcelsWaiting', { count: pendingParcelCount })}
          subtitle={
            oldestParcelAt &&
            t('result.oldestParcel', { count: pendingParcelCount, time: formatTimeOrMoment(oldestParcelAt) })
          }
        />
      )}
      {openVisit && !openVisit.canExit && <Note>{t('result.exitNotAllowed')}</Note>}
    </>
  );
}
