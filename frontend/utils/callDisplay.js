export const CHANNEL_ICONS = { app: 'phone-portrait', whatsapp: 'logo-whatsapp', phone: 'call' };

const OUTCOME_TONES = { answered: 'success', no_answer: 'warning', failed: 'danger' };

/** Returns the tone, and the key in the `calls` namespace, of the word that sums up `call`. */
export function summarizeCall(call) {
  if (call.status === 'awaiting_outcome' || call.endReason === 'not_reported') {
    return { tone: 'neutral', labelKey: 'summary.notReported' };
  }
  if (call.status !== 'ended') {
    return { tone: 'calls', labelKey: 'summary.inProgress' };
  }
  return { tone: OUTCOME_TONES[call.outcome], labelKey: `outcomes.${call.outcome}` };
}

/** Formats the time between two dates or ISO strings as `m:ss`. */
export function formatCallDuration(start, end) {
  const totalSeconds = Math.max(0, Math.floor((new Date(end) - new Date(start)) / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
