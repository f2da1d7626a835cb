/**
 * Returns the state of a pass of the staff member's own complex at `now`. Both validity bounds are inclusive.
 * The server has the same rule, and both are tested against one table of cases.
 */
export function getPassState(pass, now) {
  if (pass.status === 'revoked') {
    return 'revoked';
  }
  if (pass.uses >= pass.maxUses) {
    return 'used';
  }
  if (now > new Date(pass.validTo)) {
    return 'expired';
  }
  if (now < new Date(pass.validFrom)) {
    return 'not_yet_valid';
  }
  return 'valid';
}
