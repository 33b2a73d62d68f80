/** Returns a function that starts `task` once every earlier run has settled. A run's error goes to `reportError`. */
export function createSerialTask(task: () => Promise<void>, reportError: (error: unknown) => void): () => void {
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun.then(task).catch(reportError);
  };
}
