/** Returns what a guard can do with the scan `result`, given the plan's `features`. */
export function getScanActions({ state, pass, openVisit, pendingParcelCount }, features) {
  return {
    canEnter: features.hasAccess && isAcceptedState(state),
    canExit: features.hasAccess && Boolean(openVisit?.canExit),
    canHandOver: features.hasParcels && state === 'resident' && pendingParcelCount > 0,
    canCallHost: features.hasCalls && Boolean(pass) && state !== 'valid' && !openVisit,
  };
}

export function isAcceptedState(state) {
  return state === 'valid' || state === 'resident';
}

/** Returns the route parameters that prefill the Access Form from a scanned pass or resident. */
export function getEntryParams({ pass, resident }) {
  return pass
    ? { personType: 'visitor', name: pass.guestName, unitId: pass.unitId, passId: pass.id }
    : { personType: 'resident', name: resident.name, unitId: resident.unitId, residentId: resident.id };
}
