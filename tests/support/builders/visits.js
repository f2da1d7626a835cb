export function buildVisit(overrides) {
  return {
    id: 'visit-1',
    personType: 'visitor',
    name: 'Camila Torres',
    unitId: 'unit-a101',
    unitLabel: 'A-101',
    residentId: null,
    passId: null,
    company: '',
    plate: '',
    note: '',
    status: 'open',
    photoKeys: {},
    missingPhotos: [],
    expiredPhotos: [],
    conflictCodes: [],
    canExit: true,
    entryAt: new Date().toISOString(),
    entryGateId: 'gate-north',
    entryGateName: 'North Gate',
    entryStaffId: 'staff-1',
    entryStaffName: 'Diego Ramos',
    exitAt: null,
    exitGateId: null,
    exitGateName: null,
    exitStaffId: null,
    exitStaffName: null,
    ...overrides,
  };
}

export function buildClosedVisit(overrides) {
  return buildVisit({
    status: 'closed',
    canExit: false,
    exitAt: new Date().toISOString(),
    exitGateId: 'gate-north',
    exitGateName: 'North Gate',
    exitStaffId: 'staff-1',
    exitStaffName: 'Diego Ramos',
    ...overrides,
  });
}
