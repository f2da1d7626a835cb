export function buildCall(overrides) {
  return {
    id: 'call-1',
    residentId: 'resident-ana',
    residentName: 'Ana Ruiz',
    unitId: 'unit-a101',
    unitLabel: 'A-101',
    staffId: 'staff-1',
    gateName: 'North Gate',
    channel: 'app',
    status: 'dialing',
    outcome: '',
    endReason: '',
    startedAt: new Date().toISOString(),
    answeredAt: null,
    endedAt: null,
    ...overrides,
  };
}

export function buildEndedCall(overrides) {
  return buildCall({ status: 'ended', outcome: 'answered', endReason: 'completed', ...overrides });
}
