export function buildStaff(overrides) {
  return {
    id: 'staff-1',
    complexId: 'complex-1',
    name: 'Diego Ramos',
    email: 'diego@example.com',
    role: 'guard',
    permissions: [],
    gateId: 'gate-north',
    gateName: 'North Gate',
    active: true,
    ...overrides,
  };
}

export function buildComplex({ plan, photoRules, ...overrides } = {}) {
  return {
    id: 'complex-1',
    name: 'Los Olivos',
    status: 'active',
    pauseReason: '',
    timeZone: 'America/Mexico_City',
    utcOffset: '-06:00',
    minAppVersion: '1.0.0',
    configVersion: 1,
    plan: { access: true, parcels: true, chat: true, callApp: true, callWhatsApp: true, callPhone: true, ...plan },
    photoRules: { visitorId: false, vehicle: false, plate: false, supplierId: false, ...photoRules },
    ...overrides,
  };
}
