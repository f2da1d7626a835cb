import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/ToastContext';
import { getNow } from '@/services/clock';
import { flushDrafts } from '@/services/sync/drafts';
import { useStorageStore } from '@/stores/storageStore';

import { useRequiredUpdate } from './useRequiredUpdate';
import { useUpdateHistory } from './useUpdateHistory';

const POSTPONEMENT_MS = 5 * 60_000;
const MAX_POSTPONEMENT_COUNT = 3;
const MAX_STORED_ATTEMPT_COUNT = 20;
const NO_POSTPONEMENT = { count: 0, endTime: 0 };

function hasStorageFailed() {
  return useStorageStore.getState().failedKeys.length > 0;
}

/** Decides whether a reload is due, and returns the actions that postpone or apply it. */
export function useUpdateFlow() {
  const { t } = useTranslation('updates');
  const { appUpdates } = useDevice();
  const { showError } = useToast();
  const update = useRequiredUpdate();
  const [history, saveHistory] = useUpdateHistory();
  const { requirementKey, attemptKey, isDownloading, hasDownloadedUpdate } = update;
  const postponement =
    history?.postponement?.requirementKey === requirementKey ? history.postponement : NO_POSTPONEMENT;

  function postponeUpdate() {
    const endTime = getNow().getTime() + POSTPONEMENT_MS;
    return saveHistory({ postponement: { requirementKey, count: postponement.count + 1, endTime } });
  }

  async function applyUpdate(returnRoute) {
    const attemptKeys = [...history.attemptKeys, attemptKey].slice(-MAX_STORED_ATTEMPT_COUNT);
    await flushDrafts();
    // A finished download changes `attemptKey`, which starts a new countdown.
    if (isDownloading || hasStorageFailed()) return saveHistory({ attemptKeys });

    await saveHistory({ attemptKeys, returnRoute });
    // After a failed write, a reload would lose the drafts or repeat itself.
    if (hasStorageFailed()) return;
    await appUpdates.reloadApp({ hasDownloadedUpdate }).catch(() => {
      showError(t('reloadFailed'));
      return saveHistory({ attemptKeys, returnRoute: null });
    });
  }

  const isAttempted = history?.attemptKeys.includes(attemptKey);
  return {
    ...update,
    isReloadDue: history !== null && update.isRequired && !isAttempted,
    isWaitingForBuild: update.isOutdated && isAttempted,
    postponementEndTime: postponement.endTime,
    postponeUpdate: postponement.count < MAX_POSTPONEMENT_COUNT ? postponeUpdate : undefined,
    applyUpdate,
  };
}
