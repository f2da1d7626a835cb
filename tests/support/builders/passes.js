export function buildPass(overrides) {
  return {
    id: 'pass-1',
    tokenHash: 'd'.repeat(64),
    unitId: 'unit-a101',
    unitLabel: 'A-101',
    guestName: 'Camila Torres',
    hostName: 'Ana Ruiz',
    validFrom: '2027-07-10T12:00:00Z',
    validTo: '2027-07-10T22:00:00Z',
    maxUses: 1,
    uses: 0,
    status: 'active',
    ...overrides,
  };
}
