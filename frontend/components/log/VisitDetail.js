import { useTranslation } from 'react-i18next';

import ExitButton from '@/components/access/ExitButton';
import VisitRow from '@/components/access/VisitRow';
import ConflictBanner from '@/components/records/ConflictBanner';
import Note from '@/components/ui/Note';
import QueryView from '@/components/ui/QueryView';
import Scroller from '@/components/ui/Scroller';
import { useRecord } from '@/hooks/sync/useRecord';
import { useExitVisit } from '@/hooks/visits/useExitVisit';

import VisitFields from './VisitFields';
import VisitPhotos from './VisitPhotos';
import VisitStatusPill from './VisitStatusPill';

export default function VisitDetail({ visitId }) {
  const { t } = useTranslation('log');
  const visitQuery = useRecord('visits', visitId);
  const exitVisit = useExitVisit();

  return (
    <QueryView query={visitQuery}>
      {(visit) => (
        <>
          <Scroller>
            <VisitRow visit={visit} trailing={<VisitStatusPill status={visit.status} />} />
            <ConflictBanner conflictCodes={visit.conflictCodes} />
            <VisitPhotos visit={visit} />
            <VisitFields visit={visit} />
          </Scroller>
          {visit.canExit && <ExitButton visit={visit} onExit={exitVisit} />}
          {visit.status === 'open' && !visit.canExit && (
            <Note icon="lock-closed">{t('detail.exitRestricted', { name: visit.entryStaffName })}</Note>
          )}
        </>
      )}
    </QueryView>
  );
}
