import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { buildKey, readValue, trackOperation, writeValues } from '@/services/storage';

const HISTORY_KEY = buildKey('update');
const EMPTY_HISTORY = { attemptKeys: [], postponement: null, returnRoute: null };

function writeHistory(history) {
  return trackOperation(HISTORY_KEY, writeValues({ [HISTORY_KEY]: history }));
}

/**
 * Returns `[history, saveHistory]`: this device's reload attempts and postponements, or null until they are read.
 * After a reload, it also reopens the screen that the guard was on.
 */
export function useUpdateHistory() {
  const [history, setHistory] = useState(null);

  useEffect(() => {
    async function restoreHistory() {
      const { returnRoute, ...storedHistory } = (await readValue(HISTORY_KEY)) ?? EMPTY_HISTORY;
      if (returnRoute) {
        await writeHistory(storedHistory);
        router.navigate(returnRoute);
      }
      setHistory(storedHistory);
    }
    trackOperation(HISTORY_KEY, restoreHistory());
  }, []);

  function saveHistory(changes) {
    const newHistory = { ...history, ...changes };
    setHistory(newHistory);
    return writeHistory(newHistory);
  }

  return [history, saveHistory];
}
