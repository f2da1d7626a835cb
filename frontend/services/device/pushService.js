// The PushService of a release. Garita uses no push vendor and live notice comes from the socket, so this one delivers
// nothing. An operator who adds a vendor implements these two functions.

/** Registers this device for the signed-in staff member's notifications. */
export async function register() {}

/**
 * @param {(notification: {title: string, body: string}) => void} callback
 * @returns {() => void} A function that removes `callback`.
 */
export function onNotification(callback) {
  return () => {};
}
