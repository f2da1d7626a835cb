function splitName(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(name) {
  return splitName(name)[0];
}

/** Returns the first character of the first and last words of `name`, in upper case. */
export function getInitials(name) {
  const initials = splitName(name).map((word) => Array.from(word)[0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}
