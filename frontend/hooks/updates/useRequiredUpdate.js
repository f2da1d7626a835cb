import { useQuery } from '@tanstack/react-query';
import { compare } from 'compare-versions';
import { useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useConfigStore } from '@/stores/configStore';

const DOWNLOAD_INTERVAL_MS = 5 * 60_000;

/** Compares the running app with the complex's versions, and downloads a newer build while the app is outdated. */
export function useRequiredUpdate() {
  const { appUpdates } = useDevice();
  const { minAppVersion, configVersion } = useConfigStore((state) => state.complex);
  const [initialConfigVersion] = useState(configVersion);
  const runningBuild = appUpdates.getRunningBuild();
  const isOutdated = compare(minAppVersion, runningBuild.version, '>');
  const downloadQuery = useQuery({
    queryKey: ['update', minAppVersion],
    queryFn: () => appUpdates.downloadUpdate(),
    enabled: isOutdated,
    refetchInterval: DOWNLOAD_INTERVAL_MS,
  });
  const requirementKey = `${minAppVersion}:${configVersion}`;

  return {
    minAppVersion,
    isOutdated,
    isRequired: isOutdated || configVersion > initialConfigVersion,
    isDownloading: downloadQuery.isLoading,
    hasDownloadedUpdate: Boolean(downloadQuery.data),
    requirementKey,
    // Names the build that a reload would launch. Each key gets one reload, so the app cannot loop.
    attemptKey: `${requirementKey}:${downloadQuery.data ?? runningBuild.updateId}`,
  };
}
