export function buildParcel(overrides) {
  return {
    id: 'parcel-1',
    unitId: 'unit-a101',
    unitLabel: 'A-101',
    residentId: 'resident-ana',
    residentName: 'Ana Ruiz',
    recipientHasEmail: true,
    courier: 'Amazon',
    tracking: 'TBA300412978',
    courierPasswordUsed: false,
    count: 1,
    photoKey: null,
    missingPhotos: [],
    expiredPhotos: [],
    status: 'pending',
    gateId: 'gate-north',
    gateName: 'North Gate',
    receivedAt: '2027-01-04T20:20:00Z',
    receivedByName: 'Diego Ramos',
    deliveredAt: null,
    deliveredByStaffId: null,
    deliveredByName: null,
    collectedByName: null,
    conflictCodes: [],
    history: [],
    ...overrides,
  };
}

export function buildDeliveredParcel(overrides) {
  return {
    ...buildParcel(overrides),
    status: 'delivered',
    deliveredAt: '2027-01-05T01:05:00Z',
    deliveredByStaffId: 'staff-2',
    deliveredByName: 'Rosa Medina',
    collectedByName: 'Luis Ruiz',
  };
}

export function buildReassignedParcel() {
  return buildParcel({
    unitId: 'unit-b202',
    unitLabel: 'B-202',
    residentId: 'resident-priya',
    residentName: 'Priya Nair',
    history: [
      {
        at: '2027-01-04T21:00:00Z',
        fromUnitId: 'unit-a101',
        fromUnitLabel: 'A-101',
        fromResidentName: 'Ana Ruiz',
        toUnitId: 'unit-b202',
        toUnitLabel: 'B-202',
        toResidentName: 'Priya Nair',
        reason: 'Wrong tower',
        staffId: 'staff-3',
        staffName: 'Marta Salinas',
      },
    ],
  });
}
