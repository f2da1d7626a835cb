import { useTranslation } from 'react-i18next';

import StatusPill from '@/components/ui/StatusPill';

export default function VisitStatusPill({ status }) {
  const { t } = useTranslation('log');

  return <StatusPill tone={status === 'open' ? 'access' : 'log'} label={t(`statuses.${status}`)} />;
}
