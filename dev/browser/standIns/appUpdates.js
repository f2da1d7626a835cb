import appJson from '../../../app.json';

export function getRunningBuild() {
  return { version: appJson.expo.version, updateId: null };
}

export async function downloadUpdate() {
  return null;
}

/** Restarts at the root route, as a phone does. */
export async function reloadApp() {
  window.location.assign('/');
}
