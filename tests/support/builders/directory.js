export function buildResident(overrides) {
  return {
    id: 'resident-ana',
    unitId: 'unit-a101',
    name: 'Ana Ruiz',
    qrTokenHash: 'a'.repeat(64),
    hasContact: true,
    availableChannels: ['app', 'whatsapp', 'phone'],
    ...overrides,
  };
}

export function buildDirectory(overrides) {
  return {
    gates: [
      { id: 'gate-north', name: 'North Gate' },
      { id: 'gate-south', name: 'South Gate' },
    ],
    units: [
      { id: 'unit-a101', label: 'A-101' },
      { id: 'unit-b202', label: 'B-202' },
    ],
    residents: [
      buildResident(),
      buildResident({
        id: 'resident-luis',
        name: 'Luis Ruiz',
        qrTokenHash: 'b'.repeat(64),
        hasContact: false,
        availableChannels: [],
      }),
      buildResident({ id: 'resident-priya', unitId: 'unit-b202', name: 'Priya Nair', qrTokenHash: 'c'.repeat(64) }),
    ],
    ...overrides,
  };
}
