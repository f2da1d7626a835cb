import { buildResident } from './directory';
import { buildPass } from './passes';

export const PASS_TOKEN = '48210937551266407183';
export const OTHER_TOKEN = '90417726038815524609';

export function buildPassScan(overrides) {
  return { state: 'valid', pass: buildPass(), ...overrides };
}

export function buildResidentScan(overrides) {
  return { state: 'resident', resident: buildResident({ unitLabel: 'A-101' }), pendingParcelCount: 0, ...overrides };
}
