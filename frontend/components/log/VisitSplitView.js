import { useTranslation } from 'react-i18next';

import SplitView from '@/components/ui/SplitView';

import VisitDetail from './VisitDetail';

export default function VisitSplitView({ selectedId, children }) {
  const { t } = useTranslation('log');

  return (
    <SplitView
      list={children}
      detail={selectedId && <VisitDetail key={selectedId} visitId={selectedId} />}
      placeholder={{ icon: 'id-card-outline', title: t('placeholder.title'), message: t('placeholder.message') }}
    />
  );
}
