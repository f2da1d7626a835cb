import { useTranslation } from 'react-i18next';

import StatusPill from '@/components/ui/StatusPill';

/** One pill for each of `flags`, which come from `getRecordFlags`. */
export default function RecordFlags({ flags }) {
  const { t } = useTranslation('records');

  return flags.map((flag) => (
    <StatusPill key={flag} tone={flag === 'conflict' ? 'danger' : 'warning'} label={t(`flags.${flag}`)} />
  ));
}
