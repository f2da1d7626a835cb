import { useTranslation } from 'react-i18next';

import ConflictBanner from '@/components/records/ConflictBanner';
import RecordPhoto from '@/components/records/RecordPhoto';
import Banner from '@/components/ui/Banner';
import DetailList from '@/components/ui/DetailList';
import ListRow from '@/components/ui/ListRow';
import Note from '@/components/ui/Note';
import StatusPill from '@/components/ui/StatusPill';

import ParcelTags from './ParcelTags';

export default function ParcelSummary({ parcel }) {
  const { t } = useTranslation('parcels');
  const { photoKey, localPhotos = {}, expiredPhotos = [] } = parcel;
  const isPending = parcel.status === 'pending';

  return (
    <>
      <ListRow
        avatarName={parcel.residentName}
        title={parcel.residentName}
        subtitle={t('unit', { label: parcel.unitLabel })}
        tags={
          <>
            {isPending && <StatusPill label={t('tags.pending')} />}
            <ParcelTags parcel={parcel} />
          </>
        }
      />
      <ConflictBanner conflictCodes={parcel.conflictCodes} />
      {isPending && parcel.recipientHasEmail === false && (
        <Banner tone="warning" icon="mail" title={t('detail.noEmail')} message={t('detail.noEmailAdvice')} />
      )}
      <DetailList
        items={[
          isPending && { label: t('detail.heldAt'), value: parcel.gateName },
          { label: t('fields.courier'), value: parcel.courier },
          { label: t('fields.tracking'), value: parcel.tracking },
          { label: t('detail.receivedBy'), value: parcel.receivedByName },
          { label: t('detail.collectedBy'), value: parcel.collectedByName },
        ]}
      />
      {Boolean(photoKey || localPhotos.package) && (
        <RecordPhoto label={t('fields.photo')} photoKey={photoKey} fileName={localPhotos.package} />
      )}
      {expiredPhotos.length > 0 && <Note icon="trash-outline">{t('detail.photoExpired')}</Note>}
    </>
  );
}
