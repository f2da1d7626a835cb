import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as Updates from 'expo-updates';

export function getRunningBuild() {
  return { version: Constants.expoConfig.version, updateId: Updates.updateId };
}

/** Downloads the latest release. Resolves with its id, or with null when it is not newer than the running one. */
export async function downloadUpdate() {
  const result = await Updates.fetchUpdateAsync();
  return result.isNew ? result.manifest.id : null;
}

/** Only `Updates.reloadAsync` launches a downloaded update, and it rejects in a build that has updates disabled. */
export function reloadApp({ hasDownloadedUpdate }) {
  return hasDownloadedUpdate ? Updates.reloadAsync() : reloadAppAsync();
}
