import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import StatusPill from '@/components/ui/StatusPill';
import { useDateFormat } from '@/hooks/ui/useDateFormat';
import { reopenCall } from '@/services/calls/activeCall';
import { useConfigStore } from '@/stores/configStore';
import { CHANNEL_ICONS, summarizeCall } from '@/utils/callDisplay';

/** Pressing the row selects its unit and resident, to call them again. */
export default function CallRow({ call, onSelect }) {
  const { t } = useTranslation('calls');
  const { formatTimeOrDay } = useDateFormat();
  const staffId = useConfigStore((state) => state.staff.id);
  const { tone, labelKey } = summarizeCall(call);
  const canReport = call.status === 'awaiting_outcome' && call.staffId === staffId;

  const resultProps = canReport
    ? { action: <Button label={t('recent.report')} variant="tinted" size="compact" onPress={() => reopenCall(call)} /> }
    : { meta: formatTimeOrDay(call.startedAt), trailing: <StatusPill tone={tone} label={t(labelKey)} /> };

  return (
    <ListRow
      icon={CHANNEL_ICONS[call.channel]}
      title={call.residentName}
      subtitle={`${call.unitLabel} · ${t(`channels.${call.channel}`)}`}
      onPress={() => onSelect({ unitId: call.unitId, residentId: call.residentId })}
      {...resultProps}
    />
  );
}
