import { postCall, postCallEnd } from '@/services/api/calls';
import { queryClient } from '@/services/queryClient';
import { useCallStore } from '@/stores/callStore';

const STATUS_ORDER = ['dialing', 'ringing_gate', 'ringing', 'connecting', 'connected', 'awaiting_outcome', 'ended'];

function refreshRecentCalls() {
  queryClient.invalidateQueries({ queryKey: ['calls', 'list'] });
}

/** Applies the server's copy of the active call. A poll can answer after a newer event, so the status only advances. */
export function applyCallUpdate(call) {
  const { activeCall } = useCallStore.getState();
  if (activeCall?.id !== call.id || STATUS_ORDER.indexOf(call.status) <= STATUS_ORDER.indexOf(activeCall.status)) {
    return;
  }
  if (call.status === 'ended') {
    useCallStore.setState({ activeCall: null, endedCall: call });
    refreshRecentCalls();
  } else {
    useCallStore.setState({ activeCall: { ...activeCall, ...call } });
  }
}

/** Shows the call at once and asks the server for it. Resolves to null if the guard hung up in the meantime. */
export async function startCall({ resident, unitLabel, channel }) {
  const requestedCall = { residentId: resident.id, residentName: resident.name, unitLabel, channel, status: 'dialing' };
  const isStillRequested = () => useCallStore.getState().activeCall === requestedCall;
  useCallStore.setState({ activeCall: requestedCall, endedCall: null });

  const call = await postCall(requestedCall).catch((error) => {
    if (isStillRequested()) clearCall();
    throw error;
  });
  if (!isStillRequested()) {
    await postCallEnd(call.id);
    refreshRecentCalls();
    return null;
  }
  useCallStore.setState({ activeCall: call });
  return call;
}

/** Returns the result to show until the server confirms the end of `call`. */
function predictResult(call, hasFailed) {
  if (call.status === 'connected') return { outcome: 'answered', endReason: 'completed' };
  if (hasFailed) return { outcome: 'failed', endReason: 'connection_error' };
  return { outcome: 'no_answer', endReason: 'canceled' };
}

/** Ends the call on the device first, so that the microphone closes even without a connection. */
export async function hangUpCall({ hasFailed = false } = {}) {
  const { activeCall } = useCallStore.getState();
  // A WhatsApp call stays open on the server, where the guard can still report it.
  if (!activeCall?.id || (activeCall.channel === 'whatsapp' && !hasFailed)) {
    useCallStore.setState({ activeCall: null });
    return;
  }
  const predictedCall = { ...activeCall, status: 'ended', ...predictResult(activeCall, hasFailed) };
  useCallStore.setState({ activeCall: null, endedCall: predictedCall });

  const endedCall = await postCallEnd(activeCall.id, hasFailed ? 'failed' : undefined);
  if (useCallStore.getState().endedCall === predictedCall) useCallStore.setState({ endedCall });
  refreshRecentCalls();
}

/** Hangs up without the guard. If the request fails, the server's timeout records the outcome instead. */
export function abortCall(options) {
  hangUpCall(options).catch(refreshRecentCalls);
}

export function failCall() {
  abortCall({ hasFailed: true });
}

/** Logs how a WhatsApp call went. After a failure the call stays active, so that the guard can report it again. */
export async function reportOutcome(call, outcome) {
  applyCallUpdate(await postCallEnd(call.id, outcome));
}

/** Asks again for the outcome of a WhatsApp call that the guard left unreported. */
export function reopenCall(call) {
  useCallStore.setState({ activeCall: call, endedCall: null });
}

export function clearCall() {
  useCallStore.setState({ activeCall: null, endedCall: null });
}
