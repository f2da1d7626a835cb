import RecordFlags from '@/components/records/RecordFlags';
import ListRow from '@/components/ui/ListRow';
import Tag from '@/components/ui/Tag';
import { getRecordFlags } from '@/utils/recordFlags';
import { ICON_BY_PERSON_TYPE } from '@/utils/visits';

export default function VisitRow({ visit, timeText, ...rowProps }) {
  const flags = getRecordFlags(visit);
  const hasPlate = Boolean(visit.plate);

  return (
    <ListRow
      icon={ICON_BY_PERSON_TYPE[visit.personType]}
      title={visit.name}
      subtitle={[visit.company, visit.unitLabel, timeText].filter(Boolean).join(' · ')}
      tags={
        (hasPlate || flags.length > 0) && (
          <>
            {hasPlate && <Tag label={visit.plate} />}
            <RecordFlags flags={flags} />
          </>
        )
      }
      {...rowProps}
    />
  );
}
