const runsByName = new Map();

async function repeatTask(run, task) {
  try {
    while (run.isRequested) {
      run.isRequested = false;
      await task();
    }
  } finally {
    run.isFinished = true;
  }
}

/** Runs one `task` of each `name` at a time. Calls made meanwhile share one further run, so none of them is missed. */
export function runCoalesced(name, task) {
  const currentRun = runsByName.get(name);
  if (currentRun && !currentRun.isFinished) {
    currentRun.isRequested = true;
    return currentRun.promise;
  }
  const run = { isRequested: true, isFinished: false };
  runsByName.set(name, run);
  run.promise = repeatTask(run, task);
  return run.promise;
}

/** Lets the next session start its tasks without waiting for the requests of the previous one. */
export function clearTasks() {
  runsByName.clear();
}
