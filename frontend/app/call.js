import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import ActiveCall from '@/components/calls/ActiveCall';
import CallResult from '@/components/calls/CallResult';
import CallSetup from '@/components/calls/CallSetup';
import OutcomeReport from '@/components/calls/OutcomeReport';
import { useCallCleanup } from '@/hooks/calls/useCallCleanup';
import { useCallUpdates } from '@/hooks/calls/useCallUpdates';
import { useCallStore } from '@/stores/callStore';

export default function CallScreen() {
  const { unitId, residentId } = useLocalSearchParams();
  const [selection, setSelection] = useState({ unitId, residentId });
  const { activeCall, endedCall } = useCallStore();
  useCallUpdates(activeCall?.id);
  useCallCleanup();

  if (activeCall?.status === 'awaiting_outcome') return <OutcomeReport call={activeCall} />;
  if (activeCall) return <ActiveCall call={activeCall} />;
  if (endedCall) return <CallResult call={endedCall} />;
  return <CallSetup selection={selection} onSelect={setSelection} />;
}
