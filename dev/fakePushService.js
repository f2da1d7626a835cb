const callbacks = new Set();

export function emitTestNotification(notification = { title: 'Garita', body: 'This is a test notification' }) {
  callbacks.forEach((callback) => callback(notification));
}

/** Makes `emitTestNotification()` available in the browser's console and in React Native DevTools. */
export async function register() {
  globalThis.emitTestNotification = emitTestNotification;
}

export function onNotification(callback) {
  callbacks.add(callback);
  return () => callbacks.delete(callback);
}
