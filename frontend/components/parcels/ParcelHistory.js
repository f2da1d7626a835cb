import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import SectionLabel from '@/components/ui/SectionLabel';
import { useDateFormat } from '@/hooks/ui/useDateFormat';

function HistoryEntry({ icon, tone, title, time, staffName, children }) {
  const { formatDayTime } = useDateFormat();

  return (
    <Row align="flex-start" role="listitem">
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xxs">
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
        <AppText variant="secondary">{`${formatDayTime(time)} · ${staffName}`}</AppText>
      </Column>
    </Row>
  );
}

/** Lists the intake, the reassignments and the handover of `parcel`, oldest first. */
export default function ParcelHistory({ parcel }) {
  const { t } = useTranslation('parcels');

  return (
    <>
      <SectionLabel>{t('history.title')}</SectionLabel>
      <Card role="list">
        <HistoryEntry
          icon="cube"
          title={t('history.received', { gate: parcel.gateName })}
          time={parcel.receivedAt}
          staffName={parcel.receivedByName}
        />
        {parcel.history.map((entry) => (
          <HistoryEntry
            key={entry.at}
            icon="swap-horizontal"
            tone="access"
            title={t('history.reassigned', { unit: entry.toUnitLabel, name: entry.toResidentName })}
            time={entry.at}
            staffName={entry.staffName}
          >
            <AppText variant="secondary" color="textSoft">
              {entry.reason}
            </AppText>
            <AppText variant="secondary">
              {t('history.previousRecipient', { unit: entry.fromUnitLabel, name: entry.fromResidentName })}
            </AppText>
          </HistoryEntry>
        ))}
        {parcel.status === 'delivered' && (
          <HistoryEntry
            icon="checkmark"
            tone="success"
            title={t('history.delivered', { name: parcel.collectedByName })}
            time={parcel.deliveredAt}
            staffName={parcel.deliveredByName}
          />
        )}
      </Card>
    </>
  );
}
