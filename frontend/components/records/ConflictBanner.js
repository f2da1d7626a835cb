import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';

/** Says why the server would have refused a record that was saved offline. */
export default function ConflictBanner({ conflictCodes }) {
  const { t } = useTranslation('records');

  if (conflictCodes.length === 0) return null;
  const message = conflictCodes.map((code) => t([`conflicts.${code}`, 'conflicts.unknown'])).join(' ');
  return <Banner tone="danger" icon="warning" title={t('conflictTitle')} message={message} />;
}
