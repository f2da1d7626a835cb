import QueryView from '@/components/ui/QueryView';
import Scroller from '@/components/ui/Scroller';
import { useRecord } from '@/hooks/sync/useRecord';

import ParcelActions from './ParcelActions';
import ParcelHistory from './ParcelHistory';
import ParcelSummary from './ParcelSummary';

export default function ParcelDetail({ parcelId }) {
  const parcelQuery = useRecord('parcels', parcelId);

  return (
    <QueryView query={parcelQuery}>
      {(parcel) => (
        <>
          <Scroller>
            <ParcelSummary parcel={parcel} />
            <ParcelHistory parcel={parcel} />
          </Scroller>
          {parcel.status === 'pending' && <ParcelActions parcel={parcel} />}
        </>
      )}
    </QueryView>
  );
}
