const REPEAT_WINDOW_MS = 2000;

let previousScan = null;

/**
 * Records a scan and returns whether to act on it. Empty values are refused, as are camera and reader
 * repeats within REPEAT_WINDOW_MS. Each repeat restarts the window, so a code held in view counts once.
 *
 * @param {string} value
 * @param {'camera' | 'reader' | 'manual'} source
 */
export function acceptScan(value, source) {
  if (value === '') return false;
  const time = performance.now();
  const isRepeat = previousScan?.value === value && time - previousScan.time < REPEAT_WINDOW_MS;
  previousScan = { value, time };
  return source === 'manual' || !isRepeat;
}

export function resetScanFilter() {
  previousScan = null;
}
