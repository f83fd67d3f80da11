import { reportError } from '../report-error';

/**
 * Returns a function that runs `task` with no overlap. Its promise resolves after
 * a run that started after the call; calls that wait for the same run share it.
 * A run never starts synchronously, and its error is logged, not thrown.
 */
export function serializeTask(
  taskName: string,
  task: () => Promise<void>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun
        .then(() => {
          isRunQueued = false;
          return task();
        })
        .catch(error => reportError(`${taskName} failed`, error));
    }
    return lastRun;
  };
}
