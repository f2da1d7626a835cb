const PLAN_FLAG_BY_CALL_CHANNEL = { app: 'callApp', whatsapp: 'callWhatsApp', phone: 'callPhone' };

/** Returns what the complex's plan and the staff member's role allow. Nothing is allowed while signed out. */
export function getFeatures({ staff, complex }) {
  const plan = complex?.plan ?? {};
  const isAdmin = staff?.role === 'admin';
  const callChannels = Object.keys(PLAN_FLAG_BY_CALL_CHANNEL).filter(
    (channel) => plan[PLAN_FLAG_BY_CALL_CHANNEL[channel]],
  );

  return {
    hasAccess: Boolean(plan.access),
    hasParcels: Boolean(plan.parcels),
    hasChat: Boolean(plan.chat),
    hasCalls: callChannels.length > 0,
    hasScanner: Boolean(plan.access || plan.parcels),
    callChannels,
    isAdmin,
    canReassignParcels: isAdmin || Boolean(staff?.permissions.includes('parcel.reassign')),
  };
}
